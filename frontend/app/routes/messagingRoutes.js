export const messagingRoutes = [];
