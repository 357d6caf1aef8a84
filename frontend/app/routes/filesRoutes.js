export const filesRoutes = [];
