export const referencingErrorMessages = {};
