const fs = require('node:fs');
const path = require('node:path');

const PAGE_DIRECTORY = path.join(__dirname, '../frontend/adapters/pdfViewerPage');
const OUTPUT_PATH = path.join(__dirname, '../frontend/assets/generated/pdfViewer.html');
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));

// Loading the worker's module in the page makes pdf.js parse on the page's own thread.
const PDFJS_MODULES = ['build/pdf.min.mjs', 'build/pdf.worker.min.mjs', 'web/pdf_viewer.mjs'];

// Scanned documents need the image decoders; ticks in forms need the symbol fonts.
const PDFJS_DATA_FILES = [
  'wasm/jbig2.wasm',
  'wasm/openjpeg.wasm',
  'standard_fonts/FoxitDingbats.pfb',
  'standard_fonts/FoxitSymbol.pfb',
];

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  'img-src data: blob:',
  'font-src data:',
].join('; ');

const readText = (...segments) => fs.readFileSync(path.join(...segments), 'utf8');

function createDataElement(relativePath) {
  const base64 = fs.readFileSync(path.join(PDFJS_DIRECTORY, relativePath), 'base64');
  return `<script type="text/plain" id="${path.basename(relativePath)}">${base64}</script>`;
}

function createPage() {
  const modules = [
    ...PDFJS_MODULES.map((relativePath) => readText(PDFJS_DIRECTORY, 'legacy', relativePath)),
    readText(PAGE_DIRECTORY, 'page.js'),
  ];
  const viewerStyles = readText(PDFJS_DIRECTORY, 'legacy/web/pdf_viewer.css');
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Document</title>
<style>${viewerStyles.replaceAll(/url\(["']?images\/[^)]*\)/g, 'none')}${readText(PAGE_DIRECTORY, 'page.css')}</style>
<div id="container" role="main" tabindex="0"><div class="pdfViewer"></div></div>
${PDFJS_DATA_FILES.map(createDataElement).join('\n')}
${modules.map((source) => `<script type="module">${source}</script>`).join('\n')}
</html>
`;
}

/** Write pdf.js and `frontend/adapters/pdfViewerPage/` as one self-contained HTML asset, if it changed. */
function buildPdfViewerPage() {
  const page = createPage();
  if (fs.existsSync(OUTPUT_PATH) && readText(OUTPUT_PATH) === page) return;
  fs.mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  fs.writeFileSync(OUTPUT_PATH, page);
}

module.exports = { buildPdfViewerPage };
