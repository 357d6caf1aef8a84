export const complianceRoutes = [];
