export const propertiesRoutes = [];
