export const tenanciesRoutes = [];
