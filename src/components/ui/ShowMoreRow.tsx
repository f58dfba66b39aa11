import type { ReactElement } from 'react';
import { ChevronDown } from 'react-native-feather/icons/ChevronDown';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface ShowMoreRowProps {
  hiddenCount: number;
  onPress: () => void;
}

export function ShowMoreRow({ hiddenCount, onPress }: ShowMoreRowProps): ReactElement {
  return (
    <ListRow
      title={`Show more (${hiddenCount})`}
      titleColor="primary"
      trailing={<Icon source={ChevronDown} color="primary" />}
      onPress={onPress}
    />
  );
}
