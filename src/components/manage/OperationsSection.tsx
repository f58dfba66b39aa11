import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BarChart2 } from 'react-native-feather/icons/BarChart2';
import { Calendar } from 'react-native-feather/icons/Calendar';
import { Clock } from 'react-native-feather/icons/Clock';
import { FileText } from 'react-native-feather/icons/FileText';
import { Flag } from 'react-native-feather/icons/Flag';
import { DAYS_PER_WEEK, getWeekStart } from '../../domain/shiftPlan';
import { getSiteDate } from '../../domain/siteTime';
import { useNow } from '../../hooks/app/useNow';
import { useActiveSiteShifts } from '../../hooks/shifts/useActiveSiteShifts';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function OperationsSection(): ReactElement {
  const navigation = useNavigation();
  const today = getSiteDate(useNow(), useWorkspace().site.timezone);
  const shiftCount = useActiveSiteShifts(getWeekStart(today), DAYS_PER_WEEK).length;
  return (
    <Section title="Run the site">
      <ListGroup>
        <ListRow
          icon={Calendar}
          title="Shifts"
          subtitle={shiftCount > 0 ? `${shiftCount} planned this week` : 'Plan the week'}
          onPress={() => navigation.navigate('ShiftPlan')}
        />
        <ListRow
          icon={Flag}
          title="Review queue"
          subtitle="Time, failed checks and incidents"
          onPress={() => navigation.navigate('ReviewQueue')}
        />
        <ListRow
          icon={Clock}
          title="Timesheets"
          subtitle="Hours, corrections and export"
          onPress={() => navigation.navigate('Timesheets')}
        />
        <ListRow
          icon={BarChart2}
          title="Reports"
          subtitle="Completion, scores and readings"
          onPress={() => navigation.navigate('Reports')}
        />
        <ListRow
          icon={FileText}
          title="Inspection packs"
          subtitle="Proof of your checks, as a PDF"
          onPress={() => navigation.navigate('InspectionPack')}
        />
      </ListGroup>
    </Section>
  );
}
