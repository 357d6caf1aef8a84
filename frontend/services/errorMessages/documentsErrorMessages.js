export const documentsErrorMessages = {};
