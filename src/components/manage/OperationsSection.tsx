import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BarChart2 } from 'react-native-feather/icons/BarChart2';
import { Calendar } from 'react-native-feather/icons/Calendar';
import { Clock } from 'react-native-feather/icons/Clock';
import { FileText } from 'react-native-feather/icons/FileText';
import { Flag } from 'react-native-feather/icons/Flag';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function OperationsSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title="Run the site">
      <ListGroup>
        <ListRow
          icon={Calendar}
          title="Shifts"
          subtitle="Plan the week"
          onPress={() => navigation.navigate('ShiftPlan')}
        />
        <ListRow
          icon={Flag}
          title="Review queue"
          subtitle="Flagged time, failed checks and incidents"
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
          subtitle="Proof of a site's checks, as a PDF"
          onPress={() => navigation.navigate('InspectionPack')}
        />
      </ListGroup>
    </Section>
  );
}
