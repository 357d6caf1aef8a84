const getDetailPath = (task) => `tenancies/${task.refId}`;

export const tenanciesTaskKinds = {
  tenancyDraft: {
    icon: 'person-add-outline',
    title: 'Finish setting up a tenancy',
    getPath: (task) => `tenancies/wizard/${task.refId}`,
    dateLabel: 'Starts',
  },
  tenantNoticeToRecord: {
    icon: 'mail-unread-outline',
    title: 'Confirm a tenant’s notice',
    getPath: getDetailPath,
    dateLabel: 'Leaving',
  },
  tenancyEnding: {
    icon: 'exit-outline',
    title: 'Arrange a check-out',
    getPath: getDetailPath,
    dateLabel: 'Last day',
  },
};
