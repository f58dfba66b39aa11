import type { NotificationTarget } from '../../adapters/types';
import { isTargetMissing } from '../../database/queries/notifications';
import { findRunDetail } from '../../database/queries/runs';
import type { WorkSessionRecord } from '../../domain/timeReview';
import type { Schemas } from '../../types/api';
import type { UserServices } from '../userServices';
import { markNotificationsRead } from './inbox';

/** What decides the screen of a run or a review. Without it, the tap opens the list. */
export interface TargetRecord {
  runStatus?: Schemas['RunStatus'];
  workSession?: WorkSessionRecord;
}

/** After this the screen opens anyway, and fills in when the record arrives. */
const FETCH_TIMEOUT_MS = 4000;

function waitForSync({ syncEngine }: UserServices): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, FETCH_TIMEOUT_MS);
    void syncEngine.syncNow().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** `docId` is a clock-in or a clock-out. A work session that has been reviewed is not found. */
async function fetchFlaggedWorkSession(
  { apiClient }: UserServices,
  { orgId, siteId, docId }: NotificationTarget,
): Promise<WorkSessionRecord | undefined> {
  const queue = await apiClient
    .request<Schemas['ReviewQueueResponse']>({
      url: '/review-queue',
      params: { orgId, siteId },
      timeout: FETCH_TIMEOUT_MS,
    })
    // The review queue opens instead, and shows the error of its own request.
    .catch(() => undefined);
  return queue?.workSessions.find(
    ({ clockIn, clockOut }) => clockIn.id === docId || clockOut?.id === docId,
  );
}

/** Marks a tapped notification read, and fetches its record if that is not on the device. */
export async function prepareTarget(
  services: UserServices,
  target: NotificationTarget,
): Promise<TargetRecord> {
  const { database } = services;
  if (target.notificationId) {
    await markNotificationsRead(database, [target.notificationId]);
  }
  if (await database.read(connection => isTargetMissing(connection, target))) {
    await waitForSync(services);
  }
  switch (target.destination) {
    case 'run': {
      const detail = await database.read(connection => findRunDetail(connection, target.docId));
      return { runStatus: detail?.run.status };
    }
    case 'review':
      return { workSession: await fetchFlaggedWorkSession(services, target) };
    default:
      return {};
  }
}
