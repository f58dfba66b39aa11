import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { ArrowDown } from 'react-native-feather/icons/ArrowDown';
import { XCircle } from 'react-native-feather/icons/XCircle';
import { useReducedMotion } from 'react-native-reanimated';
import {
  type AnswerDrafts,
  listProblemIndexes,
  type RunForm,
  type RunFormRow,
} from '../../database/projections/runForm';
import { useRunEnding } from '../../hooks/runs/useRunEnding';
import { formatCount } from '../../utils/text';
import { Button } from '../ui/Button';
import { type MenuAction, MenuButton } from '../ui/MenuButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Typography } from '../ui/Typography';
import { AbandonSheet } from './AbandonSheet';
import { ItemList } from './ItemList';
import { RunProgress } from './RunProgress';

interface RunInProgressProps {
  form: RunForm;
  drafts: AnswerDrafts;
}

export function RunInProgress({ form, drafts }: RunInProgressProps): ReactElement {
  const { run, checklistName, rows } = form;
  const listRef = useRef<FlashListRef<RunFormRow>>(null);
  const isMotionReduced = useReducedMotion();
  const [isAbandoning, setIsAbandoning] = useState(false);

  function scrollToRow(index: number): void {
    void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  const { complete, abandon, showsProblems } = useRunEnding(run, scrollToRow);
  const problemCount = showsProblems ? listProblemIndexes(rows, drafts).length : 0;
  const unansweredIndex = rows.findIndex(({ result }) => result === null);
  const scrollAction: MenuAction = {
    label: 'Go to the first unanswered item',
    icon: ArrowDown,
    onPress: () => scrollToRow(unansweredIndex),
  };
  const abandonAction: MenuAction = {
    label: 'Abandon checklist',
    description: 'To finish it later, just go back. Your answers are saved.',
    icon: XCircle,
    destructive: true,
    onPress: () => setIsAbandoning(true),
  };
  const actions = unansweredIndex === -1 ? [abandonAction] : [scrollAction, abandonAction];

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={checklistName}
          trailing={<MenuButton title={checklistName} actions={actions} />}
        >
          <RunProgress rows={rows} />
        </ScreenHeader>
      }
      footer={
        <>
          {problemCount > 0 && (
            <Typography
              variant="label"
              color="danger"
              align="center"
              maxFontSizeMultiplier={1.4}
              aria-live="polite"
            >
              {formatCount(problemCount, 'item needs', 'items need')} your attention
            </Typography>
          )}
          <Button label="Complete" loading={complete.isRunning} onPress={complete.run} />
        </>
      }
    >
      <ItemList ref={listRef} rows={rows} drafts={drafts} showsProblems={showsProblems} />
      <AbandonSheet
        runId={run.id}
        visible={isAbandoning}
        isDaily={run.schedule === 'daily'}
        abandon={abandon}
        onClose={() => setIsAbandoning(false)}
      />
    </Screen>
  );
}
