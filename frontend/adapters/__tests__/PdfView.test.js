import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

import { localFiles } from '../localFiles';
import { PdfView } from '../PdfView';

const mockInjectJavaScript = jest.fn();

jest.mock('../pdfViewerPage/loadPageUri', () => ({ loadPageUri: async () => 'file:///pdfViewer.html' }));
jest.mock('react-native-webview', () => ({ WebView: (props) => <MockWebView {...props} /> }));

function MockWebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
  return <View testID="web-view" {...props} />;
}

const FILE = { area: 'cache', id: 'file-1', name: 'Lease.pdf', mime: 'application/pdf' };

async function renderView() {
  const handlers = { onLoad: jest.fn(), onError: jest.fn() };
  await localFiles.writeFile(FILE, new Uint8Array([37, 80, 68, 70]));
  render(<PdfView file={FILE} {...handlers} />);
  return { ...handlers, webViewProps: (await screen.findByTestId('web-view')).props };
}

test('the web view receives the document', async () => {
  const { webViewProps } = await renderView();

  if (Platform.OS === 'ios') {
    expect(webViewProps.source.uri).toBe(await localFiles.getUri(FILE));
  } else {
    act(() => webViewProps.onMessage({ nativeEvent: { data: '{"type":"ready"}' } }));
    await waitFor(() =>
      expect(mockInjectJavaScript).toHaveBeenCalledWith(expect.stringContaining('JVBERg==')),
    );
  }
});

test('a link in a document cannot load a web page', async () => {
  const { webViewProps } = await renderView();

  expect(webViewProps.onShouldStartLoadWithRequest({ url: 'https://example.test/' })).toBe(false);
});

test('the end of the web view’s process is reported as an error', async () => {
  const { webViewProps, onError } = await renderView();

  webViewProps[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']();

  expect(onError).toHaveBeenCalledWith('pdfViewerFailed');
});
