import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { ChevronRight } from 'react-native-feather/icons/ChevronRight';
import { useIsNarrowLayout } from '../../hooks/app/useIsNarrowLayout';
import type { ColorName, Tone } from '../../styles/colors';
import { sizes, spacing } from '../../styles/metrics';
import { Icon, type IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  icon?: IconSource;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for neither. */
  trailing?: ReactNode;
  /** A badge or text button. It replaces the chevron, or moves under the text in a narrow layout. */
  accessory?: ReactNode;
  /** Shown at the end of the title's line. */
  figure?: ReactNode;
  /** Content between the title and the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor = 'text',
  subtitleColor = 'textMuted',
  icon,
  tone,
  leading,
  trailing,
  accessory,
  figure,
  children,
  onPress,
  disabled,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const chevron = onPress && (isNarrow || !accessory) && (
    <Icon source={ChevronRight} color="textMuted" />
  );
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Row align="flex-start">
          <Typography variant="rowTitle" color={titleColor} style={styles.title}>
            {title}
          </Typography>
          {figure}
        </Row>
        {children ? <View style={styles.middle}>{children}</View> : null}
        {subtitle ? (
          <Typography variant="detail" color={subtitleColor}>
            {subtitle}
          </Typography>
        ) : null}
        {isNarrow && accessory ? <View style={styles.stacked}>{accessory}</View> : null}
      </View>
      {!isNarrow && accessory}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  title: { flex: 1, minWidth: 0 },
  middle: { marginVertical: spacing.xs },
  stacked: { alignItems: 'flex-start', marginTop: 2 },
});
