import { Platform, StyleSheet, View } from 'react-native';

import type { RecognitionInput, RecognitionListener } from './engine/messages';
import RecognitionPage from './RecognitionPage';
import { getWebViewLibrary } from './webViewLibrary';

interface RecognitionWebViewProps {
  readonly input: RecognitionInput;
  readonly onEvent: RecognitionListener;
}

/** An invisible web view that recognises one photo. Unmounting it stops the work. */
export function RecognitionWebView({ input, onEvent }: RecognitionWebViewProps) {
  const reportError = (message: string) => onEvent({ type: 'error', message });
  const reportTermination = () => reportError('The web view process terminated');
  return (
    <View aria-hidden style={styles.container}>
      <RecognitionPage
        getInput={() => Promise.resolve(input)}
        onEvent={onEvent}
        dom={{
          useExpoDOMWebView: getWebViewLibrary(Platform.OS) === '@expo/dom-webview',
          // Expo's default handlers reload the page, which would repeat an out-of-memory crash.
          onContentProcessDidTerminate: reportTermination,
          onRenderProcessGone: reportTermination,
          onError: ({ nativeEvent }) => reportError(nativeEvent.description),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // `display: 'none'` would remove the web view from the window, and iOS would then suspend it.
  container: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
