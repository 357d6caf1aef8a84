import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { getDeviceFile } from './localFiles';
import { usePdfViewerPage } from './pdfViewerPage/usePdfViewerPage';

// Every origin is whitelisted because the WebView hands any other URL to the system's browser.
const ORIGIN_WHITELIST = ['*'];

const isLocalRequest = ({ url }) => url.startsWith('file:');

/** iOS renders a PDF itself, with its own zoom and page indicator. */
function IosPdfView({ file, onLoad, onError }) {
  const deviceFile = getDeviceFile(file);

  return (
    <WebView
      source={{ uri: deviceFile.uri }}
      allowingReadAccessToURL={deviceFile.parentDirectory.uri}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isLocalRequest}
      javaScriptEnabled={false}
      onLoad={() => onLoad()}
      onError={() => onError('pdfViewerFailed')}
      onContentProcessDidTerminate={() => onError('pdfViewerFailed')}
      style={styles.webView}
    />
  );
}

/** Android's WebView cannot render a PDF, so it runs the bundled pdf.js page. */
function AndroidPdfView(props) {
  const webViewRef = useRef(null);
  const { pageUri, handleMessage } = usePdfViewerPage(props, {
    readBase64: (file) => getDeviceFile(file).base64(),
    postMessage: (message) =>
      webViewRef.current?.injectJavaScript(`window.postMessage(${JSON.stringify(message)}, '*'); true;`),
  });
  if (!pageUri) return null;

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: pageUri }}
      allowFileAccess
      nestedScrollEnabled
      setBuiltInZoomControls={false}
      textZoom={100}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isLocalRequest}
      onMessage={(event) => handleMessage(event.nativeEvent.data)}
      onError={() => props.onError('pdfViewerFailed')}
      onRenderProcessGone={() => props.onError('pdfViewerFailed')}
      style={styles.webView}
    />
  );
}

/**
 * Shows the LocalFile `file`; give it a new `key` for another file. It calls `onLoad()` and `onError(code)`.
 * A view without page controls of its own also calls `onPageChange({pageNumber, pageCount})` and
 * exposes `ref.zoomBy(scaleFactor)`.
 */
export const PdfView = Platform.OS === 'ios' ? IosPdfView : AndroidPdfView;

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
