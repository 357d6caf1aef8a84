import { useEffect, useRef } from 'react';

import { usePdfViewerPage } from '../../frontend/adapters/pdfViewerPage/usePdfViewerPage';
import { readBlob } from './fakeLocalFiles';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0, colorScheme: 'normal' };

async function readBase64(file) {
  const blob = await readBlob(file);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Runs Android's pdf.js page in an iframe. */
export function FakePdfView(props) {
  const frameRef = useRef(null);
  const { pageUri, handleMessage } = usePdfViewerPage(props, {
    readBase64,
    postMessage: (message) => frameRef.current?.contentWindow.postMessage(message, '*'),
  });

  useEffect(() => {
    const listener = (event) => event.source === frameRef.current?.contentWindow && handleMessage(event.data);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  });

  return pageUri && <iframe ref={frameRef} title="PDF document" src={pageUri} style={FRAME_STYLE} />;
}
