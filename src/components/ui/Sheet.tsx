import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { X } from 'react-native-feather/icons/X';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { useBackButton } from '../../hooks/app/useBackButton';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { useHideScreenFromReader } from './SheetHost';
import { Typography } from './Typography';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Rendered in a portal at the root, outside the screen's own context providers. */
  children: ReactNode;
}

export const InsideSheetContext = createContext(false);

const ANIMATION_CONFIG = { duration: 220 };

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function PresentedSheet({ title, onClose, children }: Omit<SheetProps, 'visible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  useBackButton(onClose);
  useHideScreenFromReader();
  useAnnouncement(title);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // Unmounting plays the closing animation and then reports a dismissal, by which time the
  // parent may have opened another sheet.
  function handleDismiss(): void {
    if (isMountedRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      stackBehavior="push"
      // Edge-to-edge windows do not resize for the keyboard, so the sheet has to move itself.
      android_keyboardInputMode="adjustPan"
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - sizes.touchTarget}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
        >
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Typography role="heading" variant="heading" style={styles.title}>
              {title}
            </Typography>
            <IconButton icon={X} label="Close" color="textMuted" onPress={onClose} />
          </Row>
          <InsideSheetContext value>{children}</InsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  return visible ? <PresentedSheet {...props} /> : null;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    background: {
      borderTopLeftRadius: spacing.xl,
      borderTopRightRadius: spacing.xl,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
    handle: {
      width: 36,
      height: 4,
      alignSelf: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    header: { marginVertical: -spacing.sm, marginRight: -spacing.md },
    title: { flex: 1, paddingVertical: spacing.sm },
  }),
);
