export const accountsTaskKinds = {
  appointmentRequested: {
    icon: 'business-outline',
    title: 'Answer a landlord’s request',
    getPath: (task) => `appointments/${task.refId}`,
    dateLabel: 'Asked',
  },
};
