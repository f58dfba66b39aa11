import { HandoverDetailScreen } from '../../screens/handover/HandoverDetailScreen';
import { HandoverTaskScreen } from '../../screens/handover/HandoverTaskScreen';
import { WaitingHandoversScreen } from '../../screens/handover/WaitingHandoversScreen';
import { IncidentDetailScreen } from '../../screens/incidents/IncidentDetailScreen';
import { IncidentFormScreen } from '../../screens/incidents/IncidentFormScreen';
import { Stack } from '../Stack';

export const handoverRoutes = (
  <>
    <Stack.Screen
      name="HandoverDetail"
      component={HandoverDetailScreen}
      getId={({ params }) => params.handoverId}
    />
    <Stack.Screen name="HandoverTask" component={HandoverTaskScreen} />
    <Stack.Screen name="WaitingHandovers" component={WaitingHandoversScreen} />
    <Stack.Screen
      name="IncidentDetail"
      component={IncidentDetailScreen}
      getId={({ params }) => params.incidentId}
    />
    <Stack.Screen name="IncidentForm" component={IncidentFormScreen} />
  </>
);
