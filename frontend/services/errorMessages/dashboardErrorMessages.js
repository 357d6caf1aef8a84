export const dashboardErrorMessages = {};
