export const inspectionsErrorMessages = {};
