import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { findInterruptedIncidentTarget } from '../../services/incidentDrafts';
import { useWriteContext } from '../app/useWriteContext';
import { useWorkspace } from '../sites/useWorkspace';

/** Reopens the incident form that was on screen when the app's process ended. */
export function useReopenInterruptedIncident(): void {
  const navigation = useNavigation();
  const context = useWriteContext(useWorkspace().org.id);

  useEffect(() => {
    findInterruptedIncidentTarget(context).then(target => {
      if (target?.clockInId) {
        navigation.navigate('ClockOut');
      }
      if (target) {
        navigation.navigate('IncidentForm', target);
      }
    }, console.error);
  }, [navigation, context]);
}
