import { executeSql } from '../services/database';

/** The SQL expression for the device's time of a row, by table. */
const DEVICE_TIME_EXPRESSIONS = {
  runs: 'coalesce(completed_at, abandoned_at, started_at)',
  responses: 'answered_at',
  time_entries: 'device_time',
  audit_events: 'device_time',
};

/**
 * Sets each record's `server_time` to just after its device time. The API always stores the
 * present, so two weeks of history pushed at once would all be marked as synced late.
 */
export async function backdateServerTimes(databaseUrl: string, orgId: string): Promise<void> {
  for (const [table, deviceTime] of Object.entries(DEVICE_TIME_EXPRESSIONS)) {
    const serverTime = `least(server_time, ${deviceTime} + interval '2 seconds')`;
    const sql = `update ${table} set server_time = ${serverTime} where org_id = $1`;
    await executeSql(databaseUrl, sql, [orgId]);
  }
}
