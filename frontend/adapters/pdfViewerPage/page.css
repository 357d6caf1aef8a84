:root {
  color-scheme: normal;
}

body {
  margin: 0;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  scrollbar-width: none;
  touch-action: pan-x pan-y;
}

.pdfViewer {
  /* Lets the last page scroll clear of the host's floating controls. */
  padding-bottom: 64px;
}

.pdfViewer.removePageBorders .page {
  margin-bottom: 8px;
}
