import { expect, type Page } from '@playwright/test';
import type { TemplateItem } from '../../src/types/api';
import { fillPickers } from './formSteps';
import { getButton, getField, getText, openTab } from './phone';

export interface SiteInput {
  name: string;
  /** Pasted text. Without it, the step uses the phone's location. */
  centre?: string;
  radiusM?: number;
  newRegion?: string;
}

export type ItemInput = Pick<TemplateItem, 'label'> & Partial<Omit<TemplateItem, 'id'>>;

export interface TemplateInput {
  name: string;
  items: ItemInput[];
  schedule?: 'daily' | 'adhoc';
  dueTime?: string;
}

const KIND_LABELS = {
  passfail: 'Pass or fail',
  number: 'Number',
  text: 'Text',
  photo: 'Photo',
  signature: 'Signature',
  scan: 'Scan',
};

type ManageScreenName =
  | 'Shifts'
  | 'Review queue'
  | 'Timesheets'
  | 'Reports'
  | 'Inspection packs'
  | 'Templates'
  | 'Sites'
  | 'Regions'
  | 'Teams'
  | 'People'
  | 'Invites';

/** Starts on any tab. */
export async function openManageScreen(page: Page, name: ManageScreenName) {
  await openTab(page, 'Manage');
  await getButton(page, new RegExp(`^${name}`)).click();
  await expect(page.getByRole('tab', { name: 'Manage' })).toBeHidden();
}

/** Starts on the site editor, and ends once the site is saved. */
export async function submitSiteForm(page: Page, { name, centre, radiusM, newRegion }: SiteInput) {
  await getField(page, 'Site name').fill(name);
  if (newRegion) {
    await getButton(page, /^Region:/).click();
    await getButton(page, 'New region').click();
    await getField(page, 'Region name').fill(newRegion);
    await getButton(page, 'Save region').click();
    await expect(getButton(page, `Region: ${newRegion}`)).toBeVisible();
  }
  if (centre) {
    await getField(page, 'Centre').fill(centre);
  } else {
    await getButton(page, 'Use my location').click();
    await expect(getText(page, /^Your location, accurate/)).toBeVisible();
  }
  if (radiusM) {
    await getField(page, 'Radius').fill(String(radiusM));
  }
  await getButton(page, 'Save site').click();
  await expect(getField(page, 'Site name')).toBeHidden();
}

/** Fills the open form of a new item, without saving it. */
export async function fillItemForm(page: Page, item: ItemInput) {
  await getField(page, 'What to check').fill(item.label);
  const kindLabel = KIND_LABELS[item.kind ?? 'passfail'];
  await page.getByRole('radio', { name: kindLabel, exact: true }).click();
  const valuesByField = {
    Minimum: item.min,
    Maximum: item.max,
    Unit: item.unit,
    'Expected code': item.expectedCode,
    Section: item.section,
    Guidance: item.guidance,
  };
  for (const [name, value] of Object.entries(valuesByField)) {
    if (value !== undefined && value !== null) {
      await getField(page, name).fill(String(value));
    }
  }
  if (item.required === false) {
    await page.getByRole('switch', { name: /^Required/ }).click();
  }
  if (item.critical || item.safetyCritical) {
    await page.getByRole('switch', { name: /^Critical/ }).click();
  }
  if (item.safetyCritical) {
    await page.getByRole('switch', { name: /^Safety-critical/ }).click();
  }
}

/** Starts on any tab, creates a template for the active site, and ends on the Manage tab. */
export async function createTemplateThroughScreens(page: Page, template: TemplateInput) {
  await openManageScreen(page, 'Templates');
  await getButton(page, 'New template').click();
  await getField(page, 'Checklist name').fill(template.name);
  if (template.schedule === 'adhoc') {
    await page.getByRole('radio', { name: /^Ad hoc/ }).click();
  }
  await fillPickers(page, { 'Due by': template.dueTime });
  await getButton(page, 'Continue to items').click();
  await getButton(page, 'Add item').click();
  for (const [index, item] of template.items.entries()) {
    await expect(page.getByRole('heading', { name: `Item ${index + 1}` })).toBeVisible();
    await fillItemForm(page, item);
    const isLast = index === template.items.length - 1;
    await getButton(page, isLast ? 'Save item' : 'Save and add another').click();
  }
  await getButton(page, 'Save template').click();
  await expect(getButton(page, 'New template')).toBeVisible();
  await getButton(page, 'Back').click();
}

/** Starts on any tab, and ends on the Manage tab. */
export async function createSiteThroughScreens(page: Page, site: SiteInput) {
  await openManageScreen(page, 'Sites');
  await getButton(page, 'Add site').click();
  await submitSiteForm(page, site);
  await getButton(page, 'Back').click();
}
