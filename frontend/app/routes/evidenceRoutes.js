export const evidenceRoutes = [];
