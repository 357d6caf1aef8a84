// Runs inside the WebView, after pdf.js. It has no network access: the host sends the document in messages.

function postToHost(message) {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(message));
  else window.parent.postMessage(JSON.stringify(message), '*');
}

// A WebView that is too old for pdf.js makes the rest of this module throw.
const reportStartupError = () => postToHost({ type: 'error', code: 'pdfViewerFailed' });
window.addEventListener('error', reportStartupError);

const { AnnotationEditorType, AnnotationMode, TouchManager, VerbosityLevel, getDocument } = window.pdfjsLib;
const { EventBus, PDFLinkService, PDFViewer } = window.pdfjsViewer;

const MAX_ZOOM = 5;
const REDRAW_DELAY_MS = 200;
const MAX_CANVAS_PIXEL_COUNT = 2 ** 23;

const container = document.getElementById('container');
const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus });
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  annotationMode: AnnotationMode.ENABLE,
  annotationEditorMode: AnnotationEditorType.DISABLE,
  maxCanvasPixels: MAX_CANVAS_PIXEL_COUNT,
  removePageBorders: true,
});
linkService.externalLinkEnabled = false;
linkService.setViewer(viewer);

const base64Chunks = [];
let fittedScale = 1;

const decodeBase64 = (base64) => Uint8Array.fromBase64(base64);

/** Serves the image decoders and symbol fonts that are embedded in this page. */
class EmbeddedDataFactory {
  async fetch({ filename }) {
    return decodeBase64(document.getElementById(filename).textContent);
  }
}

function postPageChange() {
  postToHost({ type: 'pageChange', pageNumber: viewer.currentPageNumber, pageCount: viewer.pagesCount });
}

function fitPageWidth() {
  if (!viewer.pagesCount || !container.clientWidth) return;
  viewer.currentScaleValue = 'page-width';
  fittedScale = viewer.currentScale;
}

function zoomBy(scaleFactor, origin) {
  const scale = Math.min(Math.max(viewer.currentScale * scaleFactor, fittedScale), fittedScale * MAX_ZOOM);
  if (scale === fittedScale) fitPageWidth();
  else
    viewer.updateScale({ scaleFactor: scale / viewer.currentScale, origin, drawingDelay: REDRAW_DELAY_MS });
}

async function openDocument() {
  try {
    const pdfDocument = await getDocument({
      data: decodeBase64(base64Chunks.splice(0).join('')),
      BinaryDataFactory: EmbeddedDataFactory,
      verbosity: VerbosityLevel.ERRORS,
    }).promise;
    viewer.setDocument(pdfDocument);
    linkService.setDocument(pdfDocument);
    await viewer.firstPagePromise;
  } catch (error) {
    postToHost({ type: 'error', code: error.name === 'PasswordException' ? 'pdfEncrypted' : 'fileCorrupt' });
  }
}

eventBus.on('pagesinit', () => {
  fitPageWidth();
  container.scrollTop = 0;
  postPageChange();
});
eventBus.on('pagechanging', postPageChange);
eventBus.on('pagerendered', () => postToHost({ type: 'load' }), { once: true });
new ResizeObserver(fitPageWidth).observe(container);

new TouchManager({
  container,
  onPinching: (origin, previousDistance, distance) => zoomBy(distance / previousDistance, origin),
  signal: new AbortController().signal,
});

window.addEventListener('message', ({ data }) => {
  if (data.type === 'chunk') base64Chunks.push(data.base64);
  if (data.type === 'open') openDocument();
  if (data.type === 'zoom') zoomBy(data.scaleFactor);
});
window.removeEventListener('error', reportStartupError);
postToHost({ type: 'ready' });
