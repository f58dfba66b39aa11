import type { Page } from '@playwright/test';
import { type Account, pushEntries } from '../../dev/api/account';
import {
  createAnswerEntry,
  createCompletionEntry,
  createRunAddress,
  createStartEntry,
} from '../../dev/api/runs';
import { createItem, createTemplate } from '../../dev/api/templates';
import { addDaysToDate, getSiteDate } from '../../src/domain/siteTime';
import { getButton, getText, openTab } from './phone';
import { createSite, type Tenant } from './tenant';

const OLD_SITE_AGE_DAYS = 45;

export function getPastDate(daysAgo: number) {
  return addDaysToDate(getSiteDate(new Date(), 'Europe/London'), -daysAgo);
}

/** Returns the tenant with a site that is older than the 30 days that a phone keeps. */
export async function createOldSite(tenant: Tenant): Promise<Tenant> {
  const updatedAt = `${getPastDate(OLD_SITE_AGE_DAYS)}T12:00:00.000Z`;
  return { ...tenant, siteId: await createSite(tenant, { name: 'Mill Road', updatedAt }) };
}

/** Completes an ad hoc "Delivery check" with one pass and one failed reading of 9.5 °C. */
export async function completeDeliveryCheck(tenant: Tenant, author: Account, daysAgo: number) {
  const packaging = createItem({ label: 'Packaging is undamaged' });
  const temperature = createItem({ label: 'Chilled goods', kind: 'number', max: 8, unit: '°C' });
  const template = await createTemplate(tenant.admin, tenant.orgId, {
    name: 'Delivery check',
    siteIds: [tenant.siteId],
    schedule: 'adhoc',
    items: [packaging, temperature],
  });
  const run = createRunAddress(template, tenant.siteId, getPastDate(daysAgo), 'adhoc');
  const answeredAt = `${run.forDate}T08:00:00.000Z`;
  await pushEntries(author, tenant, [
    createStartEntry(run, answeredAt),
    createAnswerEntry(run, author, packaging, { value: true, answeredAt }),
    createAnswerEntry(run, author, temperature, { value: 9.5, answeredAt }),
    createCompletionEntry(run, answeredAt),
  ]);
}

export async function openHistory(page: Page) {
  await openTab(page, 'Checklists');
  await openTab(page, 'History');
}

/** Pages through 30 days without runs, so that the next page comes from the server. */
export async function skipLocalHistory(page: Page) {
  await openHistory(page);
  for (const dayCount of [10, 20]) {
    await getText(page, `Nothing in the last ${dayCount} days`).waitFor();
    await getButton(page, 'Show earlier days').click();
  }
  await getText(page, 'Nothing in the last 30 days').waitFor();
}
