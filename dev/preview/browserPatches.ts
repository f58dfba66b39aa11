import { Appearance, BackHandler, Dimensions, TextInput } from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;

/** react-native-web always reports a `fontScale` of 1. This derives it from the root font size. */
function updateFontScale(): void {
  const rootFontSizePx = parseFloat(getComputedStyle(document.documentElement).fontSize);
  Dimensions.get('window').fontScale = rootFontSizePx / DEFAULT_FONT_SIZE_PX;
}

/** Supplies the parts of React Native's API that react-native-web lacks. */
export function patchReactNativeWeb(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // A browser has no system views to restyle.
  Object.assign(Appearance, { setColorScheme: () => undefined });
  // react-native-web logs an error on each call.
  BackHandler.addEventListener = () => ({ remove: () => undefined });
  // As the first listener, it runs before `useWindowDimensions` reads the new values.
  Dimensions.addEventListener('change', updateFontScale);

  const style = document.createElement('style');
  // On a phone, a multiline input grows with its text.
  style.textContent = 'input, textarea { outline: none; } textarea { field-sizing: content; }';
  document.head.append(style);
}
