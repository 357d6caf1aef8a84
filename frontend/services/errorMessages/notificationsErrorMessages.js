export const notificationsErrorMessages = {};
