const MEGABYTE = 1024 * 1024;

// The server enforces these. The app checks them too, to refuse a file before it is queued or sent.
export const MAX_IMAGE_BYTES = 10 * MEGABYTE;
export const MAX_PDF_BYTES = 20 * MEGABYTE;
export const MAX_SHEET_BYTES = 10 * MEGABYTE;

export const PDF_MIME = 'application/pdf';
export const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
// Android's file providers disagree about the type of a CSV file.
export const SHEET_MIME_TYPES = [
  XLSX_MIME,
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];
