import type { NavigationProp } from '@react-navigation/native';
import type { NotificationTarget } from '../adapters/types';
import type { TargetRecord } from '../services/notifications/prepareTarget';
import type { AppParamList } from '../types/navigation';

type Navigation = Pick<NavigationProp<AppParamList>, 'navigate'>;

/** A tap starts no run, because a run records who began it and when. */
function openRun(navigation: Navigation, runId: string, { runStatus }: TargetRecord): void {
  if (runStatus) {
    navigation.navigate(runStatus === 'completed' ? 'RunRecord' : 'ChecklistRun', { runId });
  } else {
    const todayList = { screen: 'Checklists', params: { segment: 'today' } } as const;
    navigation.navigate('Tabs', todayList, { pop: true });
  }
}

export function openTarget(
  navigation: Navigation,
  { destination, siteId, docId }: NotificationTarget,
  record: TargetRecord,
): void {
  switch (destination) {
    case 'task':
      return navigation.navigate('TaskDetail', { taskId: docId });
    case 'handover':
      return navigation.navigate('HandoverDetail', { handoverId: docId });
    case 'incident':
      return navigation.navigate('IncidentDetail', { incidentId: docId });
    case 'shift':
      return navigation.navigate('MyShifts', { shiftId: docId });
    case 'shifts':
      return navigation.navigate('MyShifts');
    case 'review':
    case 'reviews':
      return record.workSession
        ? navigation.navigate('WorkSession', { workSession: record.workSession })
        : navigation.navigate('ReviewQueue', { siteId });
    case 'run':
      return openRun(navigation, docId, record);
    case 'notifications':
      return navigation.navigate('Notifications');
    case 'home':
      return navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }
}
