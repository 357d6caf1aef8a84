import { formatFileSize } from '../../utils/fileSize';
import { formatCount } from '../../utils/text';

export const filesErrorMessages = {
  fileTooLarge: ({ limitBytes }) =>
    `That file is over the ${formatFileSize(limitBytes)} limit. Choose a smaller one.`,
  imageTooLarge: ({ limitPixels }) =>
    `That photo is over the ${limitPixels / 1_000_000} megapixel limit. Choose a smaller one.`,
  unsupportedFileType: 'That file isn’t a PDF or a photo. Choose a PDF, JPEG, PNG, WebP or HEIC file.',
  fileTypeMismatch: ({ actual }) =>
    actual === 'pdf'
      ? 'That file is named as a photo but is really a PDF. Rename it to end in .pdf and try again.'
      : 'That file is named as a PDF but is really a photo. Rename it to end in .jpg and try again.',
  wrongFileType: ({ expected }) =>
    expected.startsWith('image')
      ? 'That file isn’t a photo. Choose a photo.'
      : 'That file isn’t a PDF. Choose a PDF.',
  fileCorrupt: 'That file is damaged and can’t be opened. Save or photograph it again.',
  pdfEncrypted: 'That PDF needs a password. Save a copy without one and try again.',
  storageUnavailable: 'Files can’t be saved or opened just now. Try again in a few minutes.',
  pdfViewerFailed: 'This PDF couldn’t be shown. Try again, or use Share to open it in another app.',
  pickerFailed: 'That file couldn’t be read from your phone. Check that you have free space, then try again.',
  tooManyFiles: ({ limit }) =>
    `You can add up to ${formatCount(limit, 'photo', 'photos')}. The extra ones weren’t added.`,
};
