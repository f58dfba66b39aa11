import { screen, waitFor } from '@testing-library/react-native';
import { OTHER_SITE } from '../../../../dev/testing/attendance';
import { pressButton, pressControl } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { FRIDGE_ITEM, RUN_ID, startTestRun } from '../../../../dev/testing/runs';
import { setUpScriptedServer } from '../../../../dev/testing/scriptedServer';
import { TEST_SITE } from '../../../../dev/testing/workspace';
import { sites } from '../../../database/schema/organisation';
import { RunRecordScreen } from '../../checklists/RunRecordScreen';
import { InspectionPackScreen } from '../InspectionPackScreen';
import { NewPackScreen } from '../NewPackScreen';

const PACK = {
  id: 'pack',
  siteId: TEST_SITE.id,
  fromDate: '2026-03-01',
  toDate: '2026-03-31',
  requestedBy: 'user',
  requestedAt: '2026-04-01T09:00:00.000Z',
  expiresAt: '2026-04-03T09:00:00.000Z',
  status: 'ready',
  progressPercent: 100,
  pageCount: 12,
  sizeBytes: 2_400_000,
};

const server = setUpScriptedServer();

function renderPacks(changes, role = 'supervisor') {
  server.respond('/inspection-packs', { body: [{ ...PACK, ...changes }] });
  return renderScreen(InspectionPackScreen, { role, serverUrl: server.url });
}

describe('the list of packs', () => {
  it('shows the progress of a running pack', async () => {
    await renderPacks({ status: 'running', progressPercent: 40 });

    const progressBar = await screen.findByRole('progressbar', { name: 'Building the pack' });

    expect(progressBar).toHaveAccessibilityValue({ now: 40 });
  });

  it('shows the size of a ready pack', async () => {
    await renderPacks({});

    expect(await screen.findByText(/12 pages · 2.4 MB/)).toBeOnTheScreen();
  });

  it('shows a failed pack as waiting after a retry', async () => {
    await renderPacks({ status: 'failed' });
    await screen.findByText(/could not be built/);
    server.respond('/inspection-packs/pack/retry', { body: { ...PACK, status: 'queued' } });
    server.respond('/inspection-packs', { body: [{ ...PACK, status: 'queued' }] });

    await pressButton(/Try again/);

    expect(await screen.findByRole('progressbar', { name: 'Waiting to start' })).toBeOnTheScreen();
  });

  it('is not available to a worker', async () => {
    await renderPacks({}, 'worker');

    expect(await screen.findByText('This is not available to you')).toBeOnTheScreen();
  });
});

it('requests the pack of an archived site', async () => {
  server.respond('/inspection-packs', { body: PACK });
  await renderScreen(NewPackScreen, {
    role: 'admin',
    serverUrl: server.url,
    seed: ({ database }) =>
      database.write(transaction =>
        transaction.insert(sites).values({ ...OTHER_SITE, archived: true }),
      ),
  });

  await pressButton(/^Site/);
  await pressControl('radio', /Mill Road/);
  await pressButton('Create pack');

  await screen.findByText('Your pack is on the way');
  expect(server.listRequestBodies('/inspection-packs')).toMatchObject([{ siteId: OTHER_SITE.id }]);
});

describe('a refused new pack', () => {
  beforeEach(async () => {
    server.refuse('/inspection-packs', 422, 'export_too_large');
    await renderScreen(NewPackScreen, { role: 'supervisor', serverUrl: server.url });
    await pressButton('Create pack');
    await screen.findByText(/Choose fewer days/);
  });

  async function countIdsAfterResubmitting() {
    await pressButton('Create pack');
    await waitFor(() => expect(server.listRequestBodies('/inspection-packs')).toHaveLength(2));
    return new Set(server.listRequestBodies('/inspection-packs').map(body => body.id)).size;
  }

  it('keeps its id for the same period', async () => {
    expect(await countIdsAfterResubmitting()).toBe(1);
  });

  it('takes a new id for another period', async () => {
    await pressControl('radio', '7 days');

    expect(await countIdsAfterResubmitting()).toBe(2);
  });
});

it.each([
  [true, /has not synced yet/],
  [false, /You are offline/],
])(
  'explains why an unsent run cannot be shared when isOnline is %s',
  async (isOnline, expected) => {
    await renderScreen(RunRecordScreen, {
      params: { runId: RUN_ID },
      device: { isOnline },
      seed: context => startTestRun(context, [FRIDGE_ITEM]),
    });
    await screen.findByRole('button', { name: 'Share as PDF', disabled: false });

    await pressButton('Share as PDF');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);
