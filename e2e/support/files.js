import fs from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';

/** Return a one-page PDF that prints the ASCII `text`, in the form that Playwright's `setFiles` takes. */
export function createPdfFile(name, text = name) {
  const stream = `BT /F1 24 Tf 72 760 Td (${text}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let xref = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    xref += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(body + xref + trailer) };
}

/** Upload `file` through the API and return its id. */
export async function uploadFile(session, { name, mimeType, buffer }) {
  const form = new FormData();
  form.append('file', new Blob([buffer], { type: mimeType }), name);
  return (await session.post('/files', form)).id;
}

/** Press the button `buttonName`, and answer the file chooser that it opens with `files`. */
export async function chooseFiles(page, files, buttonName = 'Choose a file') {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooserPromise).setFiles(files);
}

/** Return the locator of `text` on a page that the PDF viewer has drawn. */
export function getPdfText(page, text) {
  return page.getByTitle('PDF document').filter({ visible: true }).contentFrame().getByText(text);
}

/** Return the app's icon as a PNG photo called `name`. */
export function createImageFile(name) {
  const buffer = fs.readFileSync(path.join(ROOT_DIRECTORY, 'frontend/assets/images/icon.png'));
  return { name, mimeType: 'image/png', buffer };
}

/** Return the path of a new repair with two photos. */
export async function createPhotoGalleryPath(manager, property) {
  const photoFileIds = await Promise.all(
    ['1.png', '2.png'].map((name) => uploadFile(manager, createImageFile(name))),
  );
  const details = { category: 'plumbing', urgency: 'routine', description: 'The tap drips.' };
  const request = await manager.post('/maintenance-requests', {
    propertyId: property.id,
    photoFileIds,
    ...details,
  });
  return `/maintenance-requests/${request.id}`;
}

/** Add a PDF called `name` to the form's file field, and wait for its upload. */
export async function attachPdf(page, name) {
  await page.getByRole('button', { name: /Add a file/ }).click();
  await chooseFiles(page, createPdfFile(name));
  await page.getByText('1 KB').waitFor();
}
