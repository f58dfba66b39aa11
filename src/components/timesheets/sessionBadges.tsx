import type { ReactElement } from 'react';
import { Check } from 'react-native-feather/icons/Check';
import { Edit3 } from 'react-native-feather/icons/Edit3';
import { Flag } from 'react-native-feather/icons/Flag';
import { isCorrected, listCauses, type WorkSessionRecord } from '../../domain/timeReview';
import { Badge } from '../ui/Badge';

/** Returns the session's flags, then the outcome of its review once nothing is left to review. */
export function renderSessionBadges(workSession: WorkSessionRecord): ReactElement[] {
  const { needsReview, reviews } = workSession;
  const badges = listCauses(workSession).map(cause => (
    <Badge key={cause} label={cause} icon={Flag} tone={needsReview ? 'warning' : 'neutral'} />
  ));
  if (isCorrected(workSession)) {
    badges.push(<Badge key="outcome" label="Corrected" icon={Edit3} tone="primary" />);
  } else if (reviews.length > 0 && !needsReview) {
    badges.push(<Badge key="outcome" label="Approved" icon={Check} tone="success" />);
  }
  return badges;
}
