import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TabHeader } from '../../components/app/TabHeader';
import { HandoverList } from '../../components/handover/HandoverList';
import { IncidentList } from '../../components/incidents/IncidentList';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { countUnresolvedIncidents } from '../../database/queries/incidents';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { TabParams } from '../../types/navigation';

export function HandoverScreen({
  navigation: tabNavigation,
  route,
}: BottomTabScreenProps<TabParams, 'Handover'>): ReactElement {
  const navigation = useNavigation();
  const { site } = useWorkspace();
  const segment = route.params?.segment ?? 'handovers';
  const unresolvedCount = useLiveQuery(countUnresolvedIncidents, site.id);
  const options = [
    { value: 'handovers', label: 'Handovers' },
    { value: 'incidents', label: unresolvedCount ? `Incidents ${unresolvedCount}` : 'Incidents' },
  ] as const;

  const header = (
    <TabHeader>
      <SegmentedControl
        label="Show"
        options={options}
        value={segment}
        onChange={value => tabNavigation.setParams({ segment: value })}
      />
    </TabHeader>
  );
  return (
    <Screen header={header} scrollable={false}>
      {segment === 'handovers' ? (
        <HandoverList />
      ) : (
        <>
          <IncidentList />
          <FloatingButton
            label="Report incident"
            onPress={() => navigation.navigate('IncidentForm', { siteId: site.id })}
          />
        </>
      )}
    </Screen>
  );
}
