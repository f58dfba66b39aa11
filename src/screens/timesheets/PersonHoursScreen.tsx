import type { ReactElement } from 'react';
import { PersonHoursList } from '../../components/timesheets/PersonHoursList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Typography } from '../../components/ui/Typography';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import type { ScreenProps } from '../../types/navigation';

export function PersonHoursScreen({ route }: ScreenProps<'PersonHours'>): ReactElement {
  const { userId, period } = route.params;
  const { getName } = useMembers();
  const { formatDate } = useTimeFormat();
  return (
    <Screen scrollable={false} header={<ScreenHeader title={getName(userId)} />}>
      <PersonHoursList
        {...route.params}
        filters={
          <Typography role="heading" variant="heading">
            {`${formatDate(period.fromDate)} – ${formatDate(period.toDate)}`}
          </Typography>
        }
      />
    </Screen>
  );
}
