import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { SITE_ID } from '../../../../dev/testing/workspace';
import { SyncBadge } from '../../../components/sync/SyncBadge';
import { outbox, syncNotices } from '../../../database/schema/sync';
import { enqueueChange } from '../../../services/sync/enqueue';
import type { WriteContext } from '../../../services/writeContext';
import { SyncQueueScreen } from '../SyncQueueScreen';

function seedWaitingEntry(context: WriteContext) {
  return context.database.write(transaction =>
    enqueueChange(transaction, context, {
      collection: 'timeEntries',
      docId: 'clock-in',
      siteId: SITE_ID,
      payload: null,
      label: 'Clock-in',
    }),
  );
}

async function seedFailedEntry(context: WriteContext) {
  await seedWaitingEntry(context);
  await context.database.write(transaction =>
    transaction.update(outbox).set({ state: 'failed', lastError: 'already_clocked_in' }),
  );
}

function seedNotice({ database }: WriteContext) {
  return database.write(transaction =>
    transaction.insert(syncNotices).values({
      entryId: 'entry',
      collection: 'tasks',
      label: 'Fix the door',
      createdAt: new Date().toISOString(),
    }),
  );
}

describe('the Sync queue', () => {
  it('says why a change failed', async () => {
    await renderScreen(SyncQueueScreen, { seed: seedFailedEntry });

    expect(await screen.findByText('You were already clocked in at that time.')).toBeOnTheScreen();
  });

  it('queues a failed change again on Retry', async () => {
    await renderScreen(SyncQueueScreen, { seed: seedFailedEntry });

    await pressButton('Retry Clock-in');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  it('says that Sync now needs a connection', async () => {
    await renderScreen(SyncQueueScreen, { device: { isOnline: false } });

    await pressButton('Sync now');

    expect(await screen.findByText(/We could not reach the server/)).toBeOnTheScreen();
  });

  it('asks before it discards', async () => {
    const { database } = await renderScreen(SyncQueueScreen, { seed: seedFailedEntry });

    await pressButton('Discard Clock-in');

    expect(await screen.findByText('Discard this work?')).toBeOnTheScreen();
    expect(await database.read(connection => connection.$count(outbox))).toBe(1);
  });

  it('removes a dismissed notice', async () => {
    await renderScreen(SyncQueueScreen, { seed: seedNotice });

    await pressButton('Dismiss notice for Fix the door');

    await waitFor(() => expect(screen.queryByText('Fix the door')).not.toBeOnTheScreen());
  });
});

describe('the sync badge', () => {
  it.each([
    ['Offline', undefined],
    ['1 waiting', seedWaitingEntry],
    ['1 failed', seedFailedEntry],
  ])('reads "%s" on an offline phone', async (label, seed) => {
    await renderScreen(SyncBadge, { seed, device: { isOnline: false } });

    expect(await screen.findByRole('button', { name: `Sync queue: ${label}` })).toBeOnTheScreen();
  });
});
