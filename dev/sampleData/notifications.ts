import { executeSql } from '../services/database';

const OLD_RECORD_IDS = `
  select id from tasks where created_at < now() - interval '1 day'
  union all
  select id from incidents where created_at < now() - interval '1 day'`;

/** Two weeks of history pushed at once would otherwise raise all of its alerts and emails now. */
export async function silenceOldNotifications(databaseUrl: string, orgId: string): Promise<void> {
  const isOld = `org_id = $1 and doc_id in (${OLD_RECORD_IDS})`;
  const statements = [
    `delete from notifications where ${isOld} and kind = 'task_assigned'`,
    `update notifications set seen_at = now() where ${isOld}`,
  ];
  for (const sql of statements) {
    await executeSql(databaseUrl, sql, [orgId]);
  }
}
