import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../hooks/app/useTextScale';
import type { ColorName } from '../../styles/colors';
import { textStyles } from '../../styles/typography';
import { Icon, type IconSource } from './Icon';
import { Row } from './Layout';
import { Typography } from './Typography';

interface IconTextProps {
  icon: IconSource;
  text: string;
  color?: ColorName;
  iconColor?: ColorName;
}

const ICON_SIZE = 14;

/** Detail text with an icon that grows with the text and stays beside its first line. */
export function IconText({
  icon,
  text,
  color = 'textMuted',
  iconColor = color,
}: IconTextProps): ReactElement {
  const scale = useTextScale();
  return (
    <Row align="flex-start">
      <View style={[styles.icon, { height: textStyles.detail.lineHeight * scale }]}>
        <Icon source={icon} size={ICON_SIZE * scale} color={iconColor} />
      </View>
      <Typography variant="detail" color={color} style={styles.text}>
        {text}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
