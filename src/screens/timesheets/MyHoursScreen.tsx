import type { ReactElement } from 'react';
import { PayPeriodPicker } from '../../components/timesheets/PayPeriodPicker';
import { PersonHoursList } from '../../components/timesheets/PersonHoursList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { usePayPeriod } from '../../hooks/timesheets/usePayPeriod';

export function MyHoursScreen(): ReactElement {
  const { member } = useWorkspace();
  const selection = usePayPeriod();
  return (
    <Screen scrollable={false} header={<ScreenHeader title="My hours" />}>
      <PersonHoursList
        userId={member.userId}
        siteId={null}
        period={selection.error ? null : selection.period}
        filters={<PayPeriodPicker selection={selection} />}
      />
    </Screen>
  );
}
