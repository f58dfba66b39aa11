import type { ReactElement } from 'react';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { useTodayChecklists } from '../../hooks/checklists/useTodayChecklists';
import { useUnfinishedRuns } from '../../hooks/checklists/useUnfinishedRuns';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { formatCount, summarizeNames } from '../../utils/text';
import { Banner } from '../ui/Banner';

/** Names today's open checklists and the user's unfinished runs. It never blocks a clock-out. */
export function UnfinishedChecklistsBanner(): ReactElement | null {
  const { member } = useWorkspace();
  const todayRows = useTodayChecklists()?.rows.filter(({ state }) => state !== 'done') ?? [];
  const ownRows = useUnfinishedRuns().filter(row => row.overview?.run.userId === member.userId);
  const namesByRunId = new Map([...todayRows, ...ownRows].map(row => [row.runId, row.name]));
  const names = [...namesByRunId.values()];
  if (names.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Clipboard}
      title={`${formatCount(names.length, 'checklist')} not finished:`}
      message={summarizeNames(names)}
    />
  );
}
