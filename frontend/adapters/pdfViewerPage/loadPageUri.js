import { Asset } from 'expo-asset';

/** Return the URI of the pdf.js page, which `scripts/buildPdfViewerPage.js` writes when Metro starts. */
export async function loadPageUri() {
  const asset = await Asset.fromModule(require('../../assets/generated/pdfViewer.html')).downloadAsync();
  return asset.localUri;
}
