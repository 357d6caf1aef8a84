export const rentNoticesErrorMessages = {};
