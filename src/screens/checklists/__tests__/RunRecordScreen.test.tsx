import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { seedStoredAnswer, seedStoredRun } from '../../../../dev/testing/storedRuns';
import { createItem, seedTemplate } from '../../../../dev/testing/templates';
import { COLLEAGUE_ID, ORG_ID, SITE_ID, TEST_SITE } from '../../../../dev/testing/workspace';
import { auditEvents } from '../../../database/schema/audit';
import { media } from '../../../database/schema/media';
import { sites } from '../../../database/schema/organisation';
import { RunRecordScreen } from '../RunRecordScreen';

const RUN_ID = '00000000-0000-4000-8000-0000000000aa';
const DATE = '2021-03-09';
const INSTANT = `${DATE}T06:12:00.000Z`;
const STREAM = { orgId: ORG_ID, siteId: SITE_ID };
const EXIT = createItem();
const FRIDGE = createItem({ label: 'Dairy fridge', kind: 'number', min: 0, max: 5, unit: '°C' });
const TAG = createItem({ label: 'Extinguisher tag', kind: 'scan' });

function renderRecord({ run = {}, seed = async (_context, _run): Promise<unknown> => undefined }) {
  return renderScreen(RunRecordScreen, {
    role: 'supervisor',
    params: { runId: RUN_ID },
    routes: ['ChecklistRun'],
    seed: async context => {
      const template = await seedTemplate(context, { items: [EXIT, FRIDGE, TAG] });
      await seed(context, await seedStoredRun(context, template, DATE, { id: RUN_ID, ...run }));
    },
  });
}

function insertRow(context, table, row) {
  return context.database.write(transaction => transaction.insert(table).values(row));
}

it('names who started the run', async () => {
  await renderRecord({ run: { endedBy: COLLEAGUE_ID } });

  expect(await screen.findByText('Started by Maya Osei')).toBeOnTheScreen();
});

it('names who completed the run', async () => {
  await renderRecord({ run: { endedBy: COLLEAGUE_ID } });

  expect(await screen.findByText('Completed by Jon Park')).toBeOnTheScreen();
});

it('shows where the run was completed', async () => {
  await renderRecord({ run: { locatedBy: COLLEAGUE_ID, distanceM: 420, insideFence: false } });

  expect(await screen.findByText('420 m from site, outside zone')).toBeVisible();
});

it('says when the run reached the server much later', async () => {
  await renderRecord({ run: { serverTime: `${DATE}T09:30:00.000Z` } });

  expect(await screen.findByText(/^Reached the server .* 09:30$/)).toBeVisible();
});

it("shows a colleague's reading beside the user's", async () => {
  await renderRecord({
    seed: async (context, run) => {
      await seedStoredAnswer(context, run, FRIDGE, { value: 3 });
      await seedStoredAnswer(context, run, FRIDGE, {
        userId: COLLEAGUE_ID,
        value: 9.5,
        result: 'fail',
      });
    },
  });

  expect(await screen.findByText('9.5 °C')).toBeOnTheScreen();
  expect(screen.getByText('3 °C')).toBeOnTheScreen();
});

it('fails an item that only a colleague failed', async () => {
  await renderRecord({
    seed: async (context, run) => {
      await seedStoredAnswer(context, run, FRIDGE, { value: 3 });
      await seedStoredAnswer(context, run, FRIDGE, {
        userId: COLLEAGUE_ID,
        value: 9.5,
        result: 'fail',
      });
    },
  });

  expect(await screen.findByText('Fail')).toBeOnTheScreen();
});

it('shows an answer to an item of another template version', async () => {
  const removedItem = createItem({ label: 'Awning is rolled in' });
  await renderRecord({
    seed: async (context, run) => {
      const { versionId } = await seedTemplate(context, { items: [removedItem] });
      await seedStoredAnswer(context, run, removedItem, { templateVersionId: versionId });
    },
  });

  expect(await screen.findByText('Awning is rolled in')).toBeVisible();
});

it('shows the earlier value of a changed answer', async () => {
  await renderRecord({
    seed: async (context, run) =>
      insertRow(context, auditEvents, {
        ...STREAM,
        id: 'event',
        action: 'answer_changed',
        docCollection: 'responses',
        docId: await seedStoredAnswer(context, run, FRIDGE, { value: 4 }),
        before: { value: 9, result: 'fail' },
        deviceTime: INSTANT,
        serverTime: INSTANT,
      }),
  });

  expect(await screen.findByText(/^Changed from 9 °C/)).toBeVisible();
});

it('marks a code that was typed by hand', async () => {
  await renderRecord({
    seed: (context, run) =>
      seedStoredAnswer(context, run, TAG, { value: 'EXT-1', scanFormat: 'manual' }),
  });

  expect(await screen.findByText('Typed by hand')).toBeVisible();
});

it('counts the images that have not been uploaded', async () => {
  await renderRecord({
    seed: async (context, run) =>
      insertRow(context, media, {
        ...STREAM,
        id: 'photo',
        kind: 'photo',
        parentCollection: 'responses',
        parentId: await seedStoredAnswer(context, run, EXIT),
        authorId: COLLEAGUE_ID,
        width: 800,
        height: 600,
        capturedAt: INSTANT,
        uploadState: 'pending',
      }),
  });

  expect(await screen.findByText('1 image not uploaded yet')).toBeVisible();
});

it('narrows the answers to the failed ones', async () => {
  await renderRecord({
    seed: (context, run) => seedStoredAnswer(context, run, EXIT, { value: false, result: 'fail' }),
  });

  await pressButton('Failed only');

  expect(await screen.findByText(EXIT.label)).toBeVisible();
  expect(screen.queryByText(FRIDGE.label)).toBeNull();
});

it("shows another site's run in that site's time zone", async () => {
  const site = { ...TEST_SITE, id: 'other-site', timezone: 'America/New_York' };
  await renderRecord({
    run: { siteId: site.id },
    seed: context => insertRow(context, sites, site),
  });

  expect(await screen.findByText('Tue 9 Mar 2021 01:10')).toBeVisible();
});

it('shows a run in the time zone that its site had then', async () => {
  const clockHistory = [
    { timezone: 'Europe/London', dayStart: '00:00', replacedAt: '2021-04-01T00:00:00.000Z' },
  ];
  await renderRecord({
    seed: ({ database }) =>
      database.write(transaction =>
        transaction.update(sites).set({ timezone: 'America/Los_Angeles', clockHistory }),
      ),
  });

  expect(await screen.findByText('Tue 9 Mar 2021 06:10')).toBeVisible();
});

it('leads to the checklist while the run is in progress', async () => {
  await renderRecord({ run: { status: 'in_progress' } });

  await pressButton('Continue checklist');

  expect(await screen.findByText('Route: ChecklistRun')).toBeVisible();
});
