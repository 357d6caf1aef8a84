export const agreementsErrorMessages = {};
