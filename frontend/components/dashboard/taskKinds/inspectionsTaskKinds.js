export const inspectionsTaskKinds = {
  inspectionUnfinished: {
    icon: 'clipboard-outline',
    title: 'Finish an inspection',
    getPath: (task) => `inspections/${task.refId}`,
    dateLabel: 'Started',
  },
};
