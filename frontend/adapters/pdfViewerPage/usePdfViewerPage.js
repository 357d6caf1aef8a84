import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import { loadPageUri } from './loadPageUri';

const CHUNK_LENGTH = 1024 * 1024;

/**
 * The host's side of the messages that `page.js` exchanges.
 *
 * @param props The props of `PdfView`.
 * @param {{readBase64: (file: object) => Promise<string>, postMessage: (message: object) => void}} transport
 */
export function usePdfViewerPage({ ref, file, onLoad, onPageChange, onError }, { readBase64, postMessage }) {
  const [pageUri, setPageUri] = useState(null);
  const reportError = useEffectEvent(() => onError('pdfViewerFailed'));

  useEffect(() => {
    loadPageUri().then(setPageUri, () => reportError());
  }, []);

  useImperativeHandle(ref, () => ({ zoomBy: (scaleFactor) => postMessage({ type: 'zoom', scaleFactor }) }));

  async function sendDocument() {
    const base64 = await readBase64(file);
    for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
      postMessage({ type: 'chunk', base64: base64.slice(offset, offset + CHUNK_LENGTH) });
    }
    postMessage({ type: 'open' });
  }

  function handleMessage(json) {
    const { type, ...details } = JSON.parse(json);
    if (type === 'ready') sendDocument().catch(() => onError('pdfViewerFailed'));
    if (type === 'load') onLoad();
    if (type === 'pageChange') onPageChange(details);
    if (type === 'error') onError(details.code);
  }

  return { pageUri, handleMessage };
}
