import { Appearance } from 'react-native';

/** Defines the React Native APIs that the app calls and react-native-web lacks. */
export function installBrowserPolyfills(): void {
  // A page has no keyboard or system bar to theme.
  Appearance.setColorScheme ??= () => undefined;
}
