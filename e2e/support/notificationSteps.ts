import type { Page } from '@playwright/test';
import { getButton } from './phone';

export async function openNotifications(page: Page) {
  await getButton(page, /^Notifications(, \d+ unread)?$/).click();
}
