export const evidenceErrorMessages = {};
