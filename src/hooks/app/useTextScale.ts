import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../styles/typography';

const MIN_LARGE_TEXT_SCALE = 1.5;

/** The factor by which the phone's text size setting enlarges body text. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True when text is so large that two texts no longer share a line. */
export function useIsLargeText(): boolean {
  return useTextScale() >= MIN_LARGE_TEXT_SCALE;
}
