export const importsErrorMessages = {};
