import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  countScheduled,
  describeProblems,
  describeProgress,
  type Figures,
  type SiteOverview,
} from '../../domain/overview';
import { calculatePercent } from '../../domain/runResults';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import type { Tone } from '../../styles/colors';
import { ProgressRow } from './ProgressRow';

interface SiteProgressRowProps {
  site: SiteOverview;
}

function getProgressTone({ overdue, due }: Figures): Tone {
  if (overdue > 0) {
    return 'danger';
  }
  return due > 0 ? 'primary' : 'success';
}

export function SiteProgressRow({ site }: SiteProgressRowProps): ReactElement {
  const navigation = useNavigation();
  const timeFormat = useTimeFormat();
  const { figures } = site;
  const percent = calculatePercent(figures.done, countScheduled(figures) - figures.done);
  return (
    <ProgressRow
      title={site.name}
      subtitle={describeProblems(figures) || describeProgress(site, timeFormat)}
      progress={
        percent === null
          ? null
          : { text: `${percent}%`, fraction: percent / 100, tone: getProgressTone(figures) }
      }
      onPress={() => navigation.navigate('SiteOverview', { siteId: site.id })}
    />
  );
}
