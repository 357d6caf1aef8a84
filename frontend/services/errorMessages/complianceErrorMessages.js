export const complianceErrorMessages = {};
