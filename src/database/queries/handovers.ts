import { and, between, desc, eq, getTableColumns, gte, inArray, max, ne, sql } from 'drizzle-orm';
import { compareTasks } from '../../domain/tasks';
import { groupBy } from '../../utils/arrays';
import type { Connection } from '../client';
import { joinAnswers, type RunAnswer } from '../projections/runAnswers';
import type { RunOverview } from '../projections/runOverviews';
import {
  type Acknowledgement,
  acknowledgements,
  type Handover,
  handovers,
} from '../schema/handovers';
import { type ItemResponse, responses, runs } from '../schema/runs';
import { type Task, tasks } from '../schema/tasks';
import type { TemplateVersion } from '../schema/templates';
import { type IncidentOverview, listIncidentsById, listUnresolvedIncidents } from './incidents';
import { listTemplateVersions } from './runs';

/** What a list shows about a handover. */
export interface HandoverOverview extends Handover {
  acknowledgedBy: string[];
}

export interface ColleagueHandover extends Handover {
  isAcknowledged: boolean;
}

export interface HandoverRecord {
  handover: Handover;
  /** Oldest first. */
  acknowledgements: Acknowledgement[];
  tasks: Task[];
  incidents: IncidentOverview[];
  /** Reported before the handover, still unresolved, and not named by it. */
  otherIncidents: IncidentOverview[];
  /** Set only in a record from the server, because the device may lack the runs of its period. */
  serverChecks?: PeriodChecks;
}

export interface PeriodChecks {
  failedChecks: FailedRunAnswer[];
  overviews: RunOverview[];
}

export interface FailedRunAnswer extends RunAnswer {
  checklistName: string;
}

const MAX_COLLEAGUE_HANDOVER_COUNT = 200;

/** Newest first. */
export async function listHandoverOverviews(
  connection: Connection,
  siteId: string,
  limit: number,
): Promise<HandoverOverview[]> {
  const rows = await connection
    .select()
    .from(handovers)
    .where(eq(handovers.siteId, siteId))
    .orderBy(desc(handovers.createdAt))
    .limit(limit);
  const handoverIds = rows.map(({ id }) => id);
  const readers = await connection
    .select({ handoverId: acknowledgements.handoverId, userId: acknowledgements.userId })
    .from(acknowledgements)
    .where(inArray(acknowledgements.handoverId, handoverIds))
    .orderBy(acknowledgements.createdAt);
  const readersByHandoverId = groupBy(readers, ({ handoverId }) => handoverId);
  return rows.map(handover => ({
    ...handover,
    acknowledgedBy: (readersByHandoverId.get(handover.id) ?? []).map(({ userId }) => userId),
  }));
}

/** Lists the handovers of everyone but `userId` from the date `since`, or else the latest one. */
export async function listColleagueHandovers(
  connection: Connection,
  siteId: string,
  userId: string,
  since: string,
): Promise<ColleagueHandover[]> {
  const isFromColleague = and(eq(handovers.siteId, siteId), ne(handovers.fromUserId, userId));
  const latestTime = connection
    .select({ createdAt: max(handovers.createdAt) })
    .from(handovers)
    .where(isFromColleague);
  const rows = await connection
    .select({ ...getTableColumns(handovers), readerId: acknowledgements.userId })
    .from(handovers)
    .leftJoin(
      acknowledgements,
      and(eq(acknowledgements.handoverId, handovers.id), eq(acknowledgements.userId, userId)),
    )
    .where(and(isFromColleague, gte(handovers.createdAt, sql`min(${since}, ${latestTime})`)))
    .orderBy(desc(handovers.createdAt))
    .limit(MAX_COLLEAGUE_HANDOVER_COUNT);
  return rows.map(({ readerId, ...handover }) => ({
    ...handover,
    isAcknowledged: readerId !== null,
  }));
}

export async function findHandoverRecord(
  connection: Connection,
  handoverId: string,
): Promise<HandoverRecord | null> {
  const handover = await connection
    .select()
    .from(handovers)
    .where(eq(handovers.id, handoverId))
    .get();
  if (!handover) {
    return null;
  }
  const { siteId, createdAt, carriedTaskIds, incidentIds } = handover;
  const carriedTasks = await connection
    .select()
    .from(tasks)
    .where(inArray(tasks.id, carriedTaskIds));
  const unresolvedIncidents = await listUnresolvedIncidents(connection, siteId, createdAt);
  return {
    handover,
    acknowledgements: await connection
      .select()
      .from(acknowledgements)
      .where(eq(acknowledgements.handoverId, handoverId))
      .orderBy(acknowledgements.createdAt),
    tasks: carriedTasks.sort(compareTasks),
    incidents: await listIncidentsById(connection, incidentIds),
    otherIncidents: unresolvedIncidents.filter(({ id }) => !incidentIds.includes(id)),
  };
}

/** Lists each item that anyone at the site failed during the handover's period, oldest first. */
export async function listFailedChecks(
  connection: Connection,
  { siteId, periodStart, createdAt }: Pick<Handover, 'siteId' | 'periodStart' | 'createdAt'>,
): Promise<FailedRunAnswer[]> {
  const failures = await connection
    .select(getTableColumns(responses))
    .from(runs)
    .innerJoin(responses, eq(responses.runId, runs.id))
    .where(
      and(
        eq(responses.siteId, siteId),
        eq(responses.result, 'fail'),
        between(responses.answeredAt, periodStart, createdAt),
      ),
    )
    .orderBy(responses.answeredAt);
  const versions = await listTemplateVersions(connection, failures);
  return createFailedChecks(failures, versions);
}

/** Returns the first failure of each item. `failures` must be oldest first. */
export function createFailedChecks(
  failures: ItemResponse[],
  versions: TemplateVersion[],
): FailedRunAnswer[] {
  const namesByVersionId = new Map(versions.map(({ id, name }) => [id, name]));
  const answers = joinAnswers(failures, versions, []);
  const answersByItem = groupBy(answers, ({ runId, itemId }) => `${runId}:${itemId}`);
  return [...answersByItem.values()]
    .flatMap(itemAnswers => itemAnswers.slice(0, 1))
    .map(answer => ({
      ...answer,
      checklistName: namesByVersionId.get(answer.templateVersionId) ?? '',
    }));
}
