export const maintenanceErrorMessages = {};
