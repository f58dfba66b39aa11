import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/**
 * The `renderScrollComponent` of a searchable FlashList. An edge-to-edge window does not resize
 * for the keyboard, which would otherwise cover the last rows.
 */
export function KeyboardPaddedScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
