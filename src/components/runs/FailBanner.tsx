import type { ReactElement } from 'react';
import type { RunAnswer } from '../../database/projections/runAnswers';
import { formatLimits } from '../../domain/answerFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import type { TemplateItem } from '../../types/api';
import { Banner } from '../ui/Banner';

interface FailBannerProps {
  failedAnswer: RunAnswer;
  isOwn: boolean;
}

function describeFailure(item: TemplateItem): string {
  if (item.kind === 'number') {
    const hasRange = item.min !== null && item.max !== null;
    return `Fail: ${hasRange ? 'outside' : 'must be'} ${formatLimits(item)}.`;
  }
  return item.kind === 'scan' ? 'Fail: this is not the expected code.' : 'Fail.';
}

function describeNextStep(item: TemplateItem, isOwn: boolean): string {
  if (item.critical) {
    return 'A corrective task will be created when you complete this checklist.';
  }
  return isOwn
    ? 'Add a note or a photo of what you found.'
    : 'It counts as a fail for this checklist.';
}

export function FailBanner({ failedAnswer, isOwn }: FailBannerProps): ReactElement {
  const { getName } = useMembers();
  const { item, userId } = failedAnswer;
  return (
    <Banner
      tone="danger"
      title={isOwn ? describeFailure(item) : `Failed by ${getName(userId)}.`}
      message={describeNextStep(item, isOwn)}
    />
  );
}
