import { formatList } from '../../utils/text';

export const importsErrorMessages = {
  notSpreadsheet: 'That file can’t be read. Save it as XLSX or CSV, without a password, and choose it again.',
  workbookTooLarge: 'That workbook holds too much to open. Copy your rows into a new one, or save it as CSV.',
  tooManyRows: ({ limit }) =>
    `That file has more than ${limit.toLocaleString('en-GB')} rows. Split it and import each part.`,
  noRows: 'That file has no rows to import. Put the headings in one row, and your homes below it.',
  unclosedQuote: ({ rowNumber }) =>
    `Row ${rowNumber} opens a quotation mark that never closes. Remove it, or save the file as XLSX.`,
  severalSheets: ({ sheetNames }) =>
    `The sheets ${formatList(sheetNames)} each look like a portfolio. Save each as its own file.`,
  columnsUnmatched: 'Match the missing columns first.',
  landlordColumnNotUsed: 'You own every home that you import, so landlord columns aren’t needed.',
  importFailed: 'Something went wrong on our side, and nothing was added. Choose the file again.',
};
