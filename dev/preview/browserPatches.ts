import { Appearance, BackHandler, TextInput } from 'react-native';

/** Supplies the parts of React Native's API that react-native-web lacks. */
export function patchReactNativeWeb(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // A browser has no system views to restyle.
  Object.assign(Appearance, { setColorScheme: () => undefined });
  // react-native-web logs an error on each call.
  BackHandler.addEventListener = () => ({ remove: () => undefined });

  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; }';
  document.head.append(style);
}
