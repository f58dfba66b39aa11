import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Check } from 'react-native-feather/icons/Check';
import { Edit3 } from 'react-native-feather/icons/Edit3';
import { Info } from 'react-native-feather/icons/Info';
import { SessionHistory } from '../../components/review/SessionHistory';
import { SessionSummaryCard } from '../../components/review/SessionSummaryCard';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { isManager } from '../../domain/permissions';
import { canReviewTime, needsEndTime } from '../../domain/timeReview';
import { useAction } from '../../hooks/app/useAction';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useSaveReview } from '../../hooks/timesheets/useSaveReview';
import type { ScreenProps } from '../../types/navigation';
import { describeErrorCode } from '../../utils/errorMessages';

export function WorkSessionScreen({ navigation, route }: ScreenProps<'WorkSession'>): ReactElement {
  const { workSession } = route.params;
  const { member } = useWorkspace();
  const saveReview = useSaveReview(workSession);
  const approve = useAction(async () => {
    await saveReview(null);
    navigation.goBack();
  });
  const canReview = canReviewTime(member, workSession.clockIn);
  const canApprove = workSession.needsReview && !needsEndTime(workSession);

  const actions = (
    <Row align="stretch" wrap>
      <Button
        label="Correct times"
        icon={canApprove ? undefined : Edit3}
        variant={needsEndTime(workSession) ? 'primary' : 'secondary'}
        style={styles.action}
        onPress={() => navigation.navigate('CorrectTime', { workSession })}
      />
      {canApprove && (
        <Button
          label="Approve"
          icon={Check}
          loading={approve.isRunning}
          style={styles.action}
          onPress={approve.run}
        />
      )}
    </Row>
  );

  return (
    <Screen header={<ScreenHeader title="Shift worked" />} footer={canReview && actions}>
      <SessionSummaryCard workSession={workSession} />
      {canReview && needsEndTime(workSession) && (
        <Banner
          tone="warning"
          icon={AlertTriangle}
          message={describeErrorCode('correction_required')}
        />
      )}
      {!canReview && workSession.needsReview && (
        <Banner
          tone="primary"
          icon={Info}
          message={
            isManager(member)
              ? describeErrorCode('own_time_review')
              : 'Your supervisor will review this shift.'
          }
        />
      )}
      <SessionHistory workSession={workSession} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
