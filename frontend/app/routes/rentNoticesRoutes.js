export const rentNoticesRoutes = [];
