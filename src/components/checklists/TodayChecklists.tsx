import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTodayChecklists } from '../../hooks/checklists/useTodayChecklists';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { FirstPullState } from '../sync/FirstPullState';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { ChecklistGroup } from './ChecklistGroup';
import { NoChecklistsState } from './NoChecklistsState';

const TITLE = 'Checklists today';

/** The section of Home that lists the active site's daily checklists. */
export function TodayChecklists(): ReactElement {
  const navigation = useNavigation();
  const { site } = useWorkspace();
  const today = useTodayChecklists();

  if (!today) {
    return (
      <Section title={TITLE}>
        <FirstPullState streamId={site.id} compact />
      </Section>
    );
  }
  if (today.totalCount === 0) {
    return (
      <Section title={TITLE}>
        <Card>
          <NoChecklistsState
            compact
            title="No checklists today"
            message="Daily checklists for this site appear here."
          />
        </Card>
      </Section>
    );
  }
  const action = {
    label: `${today.doneCount} of ${today.totalCount} done`,
    onPress: () =>
      navigation.navigate('Tabs', { screen: 'Checklists', params: { segment: 'today' } }),
  };
  return (
    <Section title={TITLE} action={action}>
      <ChecklistGroup rows={today.rows} />
    </Section>
  );
}
