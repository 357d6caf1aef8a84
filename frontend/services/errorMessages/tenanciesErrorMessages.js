export const tenanciesErrorMessages = {};
