import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';

/** Sign-in pages are often served with these statuses. */
const SIGN_IN_STATUS_CODES = [401, 403];

/** Android tells the library of no navigation inside an iframe, so the page reports them itself. */
const FRAME_REPORTER_SCRIPT = `
  new PerformanceObserver((entries) => {
    for (const { initiatorType, name } of entries.getEntries()) {
      if (initiatorType === 'iframe') ReactNativeWebView.postMessage(name);
    }
  }).observe({ type: 'resource', buffered: true });
`;

export interface WebViewHandle {
  goBack: () => void;
}

/** There is no prop for headers, cookies or scripts, so a page cannot receive a Foyer token. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  url: string;
  /** Android also calls it for a page that has failed. */
  onLoad: () => void;
  onError: () => void;
  onNavigate: (page: { url: string; canGoBack: boolean }) => void;
  /** The page can pass any text as `url`. */
  onFrameLoad: (url: string) => void;
}

export function NativeWebView({
  ref,
  url,
  onLoad,
  onError,
  onNavigate,
  onFrameLoad,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }));

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      // The library hands a link with any other scheme to the system.
      originWhitelist={['https://*']}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      onLoad={onLoad}
      onError={onError}
      onHttpError={({ nativeEvent }) => {
        if (!SIGN_IN_STATUS_CODES.includes(nativeEvent.statusCode)) onError();
      }}
      onContentProcessDidTerminate={() => webViewRef.current?.reload()}
      onRenderProcessGone={onError}
      onNavigationStateChange={onNavigate}
      injectedJavaScript={FRAME_REPORTER_SCRIPT}
      onMessage={({ nativeEvent }) => onFrameLoad(nativeEvent.data)}
    />
  );
}
