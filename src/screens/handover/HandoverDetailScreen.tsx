import type { ReactElement } from 'react';
import { HandoverPage } from '../../components/handover/HandoverPage';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../types/navigation';

export function HandoverDetailScreen({ route }: ScreenProps<'HandoverDetail'>): ReactElement {
  return (
    <HandoverPage handoverId={route.params.handoverId} header={<ScreenHeader title="Handover" />} />
  );
}
