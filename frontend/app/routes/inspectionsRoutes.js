export const inspectionsRoutes = [];
