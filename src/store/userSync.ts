import type { Unsubscribe } from '../adapters/types';
import type { UserServices } from '../services/userServices';
import { type Runtime, waitForRehydration } from './runtime';
import { meReceived } from './slices/account';

interface RunningSync {
  holderCount: number;
  stop: Unsubscribe;
}

const runningSyncs = new WeakMap<UserServices, RunningSync>();

function startSync({ store }: Runtime, { syncEngine, notifier }: UserServices): Unsubscribe {
  const stopNotifier = notifier.start();
  const stopEngine = syncEngine.start({
    getActiveSite() {
      const { orgId, siteId } = store.getState().workspace;
      return orgId && siteId ? { orgId, siteId } : null;
    },
    onMeReceived: me => store.dispatch(meReceived(me)),
    openSocket: url => new WebSocket(url),
  });
  return () => {
    stopEngine();
    stopNotifier();
  };
}

/**
 * Runs the user's sync engine and notifier until every holder has released them, or the user signs
 * out. The screens, the background task and the Android service are each a holder.
 */
export function retainSync(runtime: Runtime, services: UserServices): Unsubscribe {
  const { store, adapters } = runtime;
  const sync = runningSyncs.get(services) ?? { holderCount: 0, stop: startSync(runtime, services) };
  runningSyncs.set(services, sync);
  sync.holderCount += 1;
  let isReleased = false;

  function release(): void {
    if (isReleased) {
      return;
    }
    isReleased = true;
    unsubscribeFromStore();
    sync.holderCount -= 1;
    if (sync.holderCount === 0) {
      runningSyncs.delete(services);
      sync.stop();
    }
  }

  const unsubscribeFromStore = store.subscribe(() => {
    if (store.getState().account.me?.id !== services.userId) {
      release();
      adapters.push.clear().catch(console.error);
      adapters.shareSheet.clear().catch(console.error);
    }
  });
  return release;
}

/** Holds sync for as long as `work` runs, with no screen mounted. Signed out, it does nothing. */
async function runWithSync(
  runtime: Runtime,
  work: (services: UserServices) => Promise<void>,
): Promise<void> {
  await waitForRehydration(runtime);
  const { serverUrl, me } = runtime.store.getState().account;
  if (!me) {
    return;
  }
  const services = await runtime.userServicesRegistry.open(serverUrl, me.id);
  const release = retainSync(runtime, services);
  await work(services).finally(release);
}

/** One pass for the background task. Files come last, because the system may end it early. */
export function syncOnce(runtime: Runtime): Promise<void> {
  return runWithSync(runtime, async ({ syncEngine, notifier }) => {
    await syncEngine.syncNow();
    await notifier.flush();
    await runtime.persistor.flush();
    await syncEngine.uploadNow();
  });
}

export function syncUntil(runtime: Runtime, ended: Promise<void>): Promise<void> {
  return runWithSync(runtime, () => ended);
}
