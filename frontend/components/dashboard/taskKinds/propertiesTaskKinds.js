export const propertiesTaskKinds = {
  propertyDraft: {
    icon: 'home-outline',
    title: 'Finish adding this property',
    getPath: (task) => `properties/wizard/${task.refId}`,
    dateLabel: 'Started',
  },
};
