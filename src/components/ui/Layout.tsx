import type { ReactElement, Ref } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';
import { spacing } from '../../styles/metrics';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Fills the remaining space of its parent. */
  grow?: boolean;
  ref?: Ref<View>;
}

export function Column({
  gap = 'md',
  align,
  justify,
  wrap,
  grow,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  const layoutStyle: FlexStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: grow ? 1 : undefined,
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: LayoutProps): ReactElement {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
