import type { ReactElement } from 'react';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { useTodayChecklists } from '../../hooks/checklists/useTodayChecklists';
import { useUnfinishedRuns } from '../../hooks/checklists/useUnfinishedRuns';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { formatCount } from '../../utils/text';
import { Banner } from '../ui/Banner';

const MAX_NAME_COUNT = 3;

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
  const listedNames = names.slice(0, MAX_NAME_COUNT).join(', ');
  const otherCount = names.length - MAX_NAME_COUNT;
  return (
    <Banner
      tone="warning"
      icon={Clipboard}
      title={`${formatCount(names.length, 'checklist')} not finished:`}
      message={otherCount > 0 ? `${listedNames} and ${otherCount} more` : listedNames}
    />
  );
}
