export const maintenanceRoutes = [];
