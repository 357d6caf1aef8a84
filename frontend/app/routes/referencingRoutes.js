export const referencingRoutes = [];
