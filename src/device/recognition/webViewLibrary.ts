export type WebViewLibrary = '@expo/dom-webview' | 'react-native-webview';

/**
 * Returns the library that hosts `RecognitionPage` on `platform`. Each works on one platform only.
 * On Android, react-native-webview supplies the page's props after the script that reads them has
 * run. On iOS, Expo's web view does not let a `file://` page request the engine's files.
 */
export function getWebViewLibrary(platform: string): WebViewLibrary {
  return platform === 'android' ? '@expo/dom-webview' : 'react-native-webview';
}
