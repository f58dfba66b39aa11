import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { seedHandover, seedIncident } from '../../../../dev/testing/handovers';
import { renderScreen, waitForDatabase } from '../../../../dev/testing/renderScreen';
import { PAGE_SIZE } from '../../../config/limits';
import type { Database } from '../../../database/client';
import { sites } from '../../../database/schema/organisation';
import type { WriteContext } from '../../../services/writeContext';
import { HandoverScreen } from '../HandoverScreen';

const RECORD_COUNT = PAGE_SIZE + 5;
const OLDER_BUTTON_LABEL = 'Show older than 30 days';
/** Newest first. */
const RECORD_IDS = Array.from({ length: RECORD_COUNT }, (_, index) => `record-${index}`);

type SeedRecord = typeof seedHandover | typeof seedIncident;

async function renderSegment(segment: string, seedRecord: SeedRecord) {
  async function seed(context: WriteContext) {
    await context.database.write(transaction =>
      transaction.update(sites).set({ createdAt: '2020-01-01T00:00:00.000Z' }),
    );
    for (const [index, id] of RECORD_IDS.entries()) {
      const createdAt = new Date(Date.UTC(2026, 5, 15) - index * 60_000).toISOString();
      await seedRecord(context, { id, createdAt });
    }
  }
  const { database } = await renderScreen(HandoverScreen, { seed, params: { segment } });
  await waitForDatabase(database);
  return database;
}

// Jest has no layout, so the tests read the list's props instead of scrolling it.
function getListProps() {
  return screen.UNSAFE_getByType(FlashList).props;
}

function listRowIds() {
  return getListProps().data.map(({ id }: { id: string }) => id);
}

async function scrollToEnd(database: Database) {
  act(() => getListProps().onEndReached());
  await waitForDatabase(database);
}

describe.each([
  ['handovers', seedHandover],
  ['incidents', seedIncident],
])('the list of %s', (segment, seedRecord) => {
  it('opens with the newest page', async () => {
    await renderSegment(segment, seedRecord);

    expect(listRowIds()).toEqual(RECORD_IDS.slice(0, PAGE_SIZE));
  });

  it('adds the next page at its end', async () => {
    await scrollToEnd(await renderSegment(segment, seedRecord));

    expect(listRowIds()).toEqual(RECORD_IDS);
  });

  it("offers the server's records only after the device's last page", async () => {
    const database = await renderSegment(segment, seedRecord);
    expect(screen.queryByText(OLDER_BUTTON_LABEL)).toBeNull();

    await scrollToEnd(database);

    expect(screen.getByText(OLDER_BUTTON_LABEL)).toBeOnTheScreen();
  });
});

it('counts the unresolved incidents of every page', async () => {
  await renderSegment('incidents', seedIncident);

  expect(screen.getByText(`Incidents ${RECORD_COUNT}`)).toBeOnTheScreen();
});
