import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { SITE_ID } from '../../../dev/testing/workspace';
import { OverviewRecordsScreen } from '../overview/OverviewRecordsScreen';
import { OverviewScreen } from '../overview/OverviewScreen';
import { SiteOverviewScreen } from '../overview/SiteOverviewScreen';
import { ReportsScreen } from '../reports/ReportsScreen';

const REFUSAL = 'This is not available to you';

describe.each([
  ['the overview', OverviewScreen, undefined],
  ['the overview of a site', SiteOverviewScreen, { siteId: SITE_ID }],
  ['the records of a figure', OverviewRecordsScreen, { figure: 'overdue' }],
  ['the reports', ReportsScreen, undefined],
])('%s', (_name, Component, params) => {
  it('tells a worker that it is not available', async () => {
    await renderScreen(Component, { role: 'worker', params, device: { isOnline: false } });

    expect(await screen.findByText(REFUSAL)).toBeVisible();
  });

  it('opens for a supervisor', async () => {
    await renderScreen(Component, { role: 'supervisor', params, device: { isOnline: false } });

    expect(await screen.findByRole('button', { name: 'Back' })).toBeVisible();
    expect(screen.queryByText(REFUSAL)).toBeNull();
  });
});
