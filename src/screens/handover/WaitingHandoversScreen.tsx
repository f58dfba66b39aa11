import { type ReactElement, useState } from 'react';
import { HandoverPage } from '../../components/handover/HandoverPage';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../types/navigation';

/** Shows the handovers one after another. Those left unread stay on Home. */
export function WaitingHandoversScreen({
  navigation,
  route,
}: ScreenProps<'WaitingHandovers'>): ReactElement {
  const { handoverIds } = route.params;
  const [index, setIndex] = useState(0);
  const handoverId = handoverIds[index] ?? '';
  const title =
    handoverIds.length > 1 ? `Handover ${index + 1} of ${handoverIds.length}` : 'Handover';

  function showNext(): void {
    if (index + 1 < handoverIds.length) {
      setIndex(index + 1);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <HandoverPage
      key={handoverId}
      handoverId={handoverId}
      header={<ScreenHeader title={title} leading="close" />}
      delaysButton
      onDone={showNext}
    />
  );
}
