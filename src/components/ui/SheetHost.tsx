import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface SheetHostProps {
  children: ReactNode;
}

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides the screens from TalkBack and VoiceOver while the calling sheet is mounted. */
export function useHideScreenFromReader(): void {
  const setSheetCount = useContext(SetSheetCountContext);
  useEffect(() => {
    setSheetCount?.(count => count + 1);
    return () => setSheetCount?.(count => count - 1);
  }, [setSheetCount]);
}

/** A sheet is a view above the screens, not a window, and Android has no `aria-modal`. */
export function SheetHost({ children }: SheetHostProps): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
