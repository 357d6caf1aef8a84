export const accountsErrorMessages = {};
