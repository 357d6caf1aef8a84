export const privacyErrorMessages = {};
