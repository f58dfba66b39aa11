import type { ReactElement } from 'react';
import { Edit3 } from 'react-native-feather/icons/Edit3';
import { Flag } from 'react-native-feather/icons/Flag';
import { formatMinutes } from '../../domain/timeReview';
import { useMembers } from '../../hooks/sites/useMembers';
import type { Schemas } from '../../types/api';
import { formatCount, joinDetails } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { RecordRow } from '../ui/RecordRow';

interface PersonTotalRowProps {
  total: Schemas['PersonTotal'];
  onPress: () => void;
}

export function PersonTotalRow({ total, onPress }: PersonTotalRowProps): ReactElement {
  const { userId, workedMinutes, dayCount, openCount, correctedCount, needsReviewCount } = total;
  const name = useMembers().getName(userId);
  const badges = [
    needsReviewCount > 0 && (
      <Badge key="review" tone="warning" icon={Flag} label={`${needsReviewCount} to review`} />
    ),
    correctedCount > 0 && (
      <Badge key="corrected" tone="primary" icon={Edit3} label={`${correctedCount} corrected`} />
    ),
  ];
  return (
    <RecordRow
      leading={<Avatar name={name} size={40} />}
      title={name}
      value={formatMinutes(workedMinutes)}
      subtitle={joinDetails(
        formatCount(dayCount, 'day'),
        openCount > 0 && `${openCount} not clocked out`,
      )}
      badges={badges.filter(badge => badge !== false)}
      onPress={onPress}
    />
  );
}
