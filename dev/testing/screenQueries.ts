import { PAGE_SIZE } from '../../src/config/limits';
import type { Connection, Operation } from '../../src/database/client';
import {
  countConfirmedReviews,
  findOpenWorkSession,
  findShiftForClockIn,
  listTimeReviews,
  listUpcomingShifts,
} from '../../src/database/queries/attendance';
import {
  findRunRecord,
  listChecklists,
  listDailyRunOverviews,
  listUnfinishedRunOverviews,
  readRecentRuns,
} from '../../src/database/queries/checklists';
import {
  findHandoverRecord,
  listColleagueHandovers,
  listFailedChecks,
  listHandoverOverviews,
} from '../../src/database/queries/handovers';
import {
  countUnresolvedIncidents,
  findIncidentRecord,
  listIncidents,
  listWorkSessionIncidents,
} from '../../src/database/queries/incidents';
import {
  countUnreadNotifications,
  listMutedKinds,
  listNotifications,
} from '../../src/database/queries/notifications';
import {
  listMembers,
  listOrgDirectories,
  listTeams,
} from '../../src/database/queries/organisation';
import { listSiteAgendas } from '../../src/database/queries/reminders';
import { listReportTemplates } from '../../src/database/queries/reports';
import { findRunForm, getAnswerDrafts } from '../../src/database/queries/runForm';
import { getRunSyncState } from '../../src/database/queries/runSync';
import { findRunDetail } from '../../src/database/queries/runs';
import { findShift, listSiteShifts, listUserShifts } from '../../src/database/queries/shifts';
import { isStreamLoaded, listLoadedStreamIds } from '../../src/database/queries/streams';
import { readSyncStatus } from '../../src/database/queries/syncStatus';
import { findCurrentTaskRecord } from '../../src/database/queries/taskRecord';
import {
  ALL_OPEN_TASKS,
  countOpenTasks,
  countTaskComments,
  countUnassignedTasks,
  findTask,
  listCorrectiveTasks,
  listTasks,
  readCarriableTasks,
} from '../../src/database/queries/tasks';
import {
  findTemplateWithItems,
  listTemplateSummaries,
} from '../../src/database/queries/templateEditing';
import { addDaysToDate } from '../../src/domain/siteTime';
import { readHandoverDraft } from '../../src/services/handoverDrafts';
import { readSyncQueue } from '../../src/services/sync/queue';
import { listUnsentHandovers } from '../../src/services/unsentHandovers';
import { TODAY, YESTERDAY } from './deviceHistory';
import { ORG_ID, SITE_ID, USER_ID } from './workspace';

type Queries = Record<string, Operation<unknown>>;

const SHIFT_START = `${TODAY}T06:00:00.000Z`;
const SHIFT_END = `${TODAY}T14:00:00.000Z`;
const RUN_ID = `run-${SHIFT_START}`;
const TASK_ID = `task-${TODAY}-0`;
const CLOCK_IN_ID = `clock-in-${TODAY}`;
const OWN_TASKS = { ...ALL_OPEN_TASKS, assigneeIds: [USER_ID] };
const OVERDUE_TASKS = { ...ALL_OPEN_TASKS, overdueAt: SHIFT_START };

async function readTaskList(connection: Connection, isFinished: boolean) {
  const page = await listTasks(connection, SITE_ID, { ...ALL_OPEN_TASKS, isFinished }, PAGE_SIZE);
  const taskIds = page.map(({ id }) => id);
  await countTaskComments(connection, taskIds);
  for (const filter of [OWN_TASKS, ALL_OPEN_TASKS, OVERDUE_TASKS, ALL_OPEN_TASKS]) {
    await countOpenTasks(connection, SITE_ID, filter);
  }
}

/** What each screen reads from a site's records when it opens, after `seedHistory`. */
export const RECORD_QUERIES: Queries = {
  async home(connection) {
    await findOpenWorkSession(connection, { userId: USER_ID, orgId: ORG_ID }, null);
    await listUpcomingShifts(connection, USER_ID, SITE_ID, YESTERDAY);
    await listUserShifts(connection, USER_ID, ORG_ID, YESTERDAY);
    await listColleagueHandovers(connection, SITE_ID, USER_ID, YESTERDAY);
    await listChecklists(connection, ORG_ID);
    await listDailyRunOverviews(connection, SITE_ID, TODAY);
    await listTasks(connection, SITE_ID, OWN_TASKS, 5);
    await countUnassignedTasks(connection, SITE_ID);
  },
  clock_in: connection => findShiftForClockIn(connection, USER_ID, SITE_ID, SHIFT_START),
  async clock_out(connection) {
    await readHandoverDraft(connection, CLOCK_IN_ID);
    await readCarriableTasks(connection, SITE_ID, USER_ID, 5);
    await listWorkSessionIncidents(connection, {
      siteId: SITE_ID,
      userId: USER_ID,
      deviceTime: SHIFT_START,
    });
  },
  tasks: connection => readTaskList(connection, false),
  finished_tasks: connection => readTaskList(connection, true),
  task_record: connection => findCurrentTaskRecord(connection, TASK_ID, SITE_ID),
  task_form: connection => findTask(connection, TASK_ID),
  async history(connection) {
    await listChecklists(connection, ORG_ID);
    await listUnfinishedRunOverviews(connection, SITE_ID);
    await readRecentRuns(connection, SITE_ID, TODAY, 0, 10);
  },
  async run_form(connection) {
    await findRunForm(connection, RUN_ID, USER_ID);
    await getAnswerDrafts(connection, RUN_ID);
  },
  async run_summary(connection) {
    await findRunDetail(connection, RUN_ID);
    await listCorrectiveTasks(connection, RUN_ID);
    await getRunSyncState(connection, RUN_ID);
  },
  run_record: connection => findRunRecord(connection, RUN_ID),
  handover_list: connection => listHandoverOverviews(connection, SITE_ID, PAGE_SIZE),
  async handover_record(connection) {
    await findHandoverRecord(connection, `handover-${SHIFT_START}`);
    await listFailedChecks(connection, {
      siteId: SITE_ID,
      periodStart: SHIFT_START,
      createdAt: SHIFT_END,
    });
  },
  async incident_list(connection) {
    await countUnresolvedIncidents(connection, SITE_ID);
    await listIncidents(connection, SITE_ID, PAGE_SIZE);
  },
  incident_record: connection => findIncidentRecord(connection, `incident-${TODAY}T07:00:00.000Z`),
  shift_plan: connection => listSiteShifts(connection, [SITE_ID], addDaysToDate(TODAY, -7), TODAY),
  shift_editor: connection => findShift(connection, `shift-${TODAY}`),
  review_queue: connection => listTimeReviews(connection, [CLOCK_IN_ID]),
};

/** The other reads. They scan small tables, such as the outbox, which history does not fill. */
const OTHER_QUERIES: Queries = {
  async workspace(connection) {
    await listOrgDirectories(connection, USER_ID);
    await listMembers(connection, ORG_ID);
    await listTeams(connection, ORG_ID);
    await listLoadedStreamIds(connection);
    await isStreamLoaded(connection, SITE_ID);
  },
  async templates(connection) {
    await listReportTemplates(connection, ORG_ID);
    for (const { template } of await listTemplateSummaries(connection, ORG_ID)) {
      await findTemplateWithItems(connection, template.id);
    }
  },
  async notifications(connection) {
    await countUnreadNotifications(connection);
    await listNotifications(connection);
    await listMutedKinds(connection);
  },
  async sync_queue(connection) {
    await readSyncStatus(connection);
    await readSyncQueue(connection);
    await listUnsentHandovers(connection, ORG_ID, CLOCK_IN_ID);
  },
  reminders: connection => listSiteAgendas(connection, USER_ID, new Date(SHIFT_START)),
  review_refetch: countConfirmedReviews,
};

export const SCREEN_QUERIES: Queries = { ...RECORD_QUERIES, ...OTHER_QUERIES };
