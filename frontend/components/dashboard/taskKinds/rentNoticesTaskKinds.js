const getNoticePath = (task) => `rent-notices/${task.refId}`;
const getIncreasePath = (task) => `tenancies/${task.refId}/rent-increase`;

export const rentNoticesTaskKinds = {
  rentNoticeNotServed: {
    icon: 'alert-circle-outline',
    title: 'Serve a rent notice again',
    getPath: getNoticePath,
    dateLabel: 'Email failed',
  },
  rentNoticeToDeliver: {
    icon: 'print-outline',
    title: 'Print and deliver a rent notice',
    getPath: getNoticePath,
    dateLabel: 'Must arrive by',
  },
  rentNoticeChallenged: {
    icon: 'pause-circle-outline',
    title: 'Record the outcome of a rent challenge',
    getPath: getNoticePath,
    dateLabel: 'Proposed from',
  },
  rentIncreaseAvailable: {
    icon: 'trending-up-outline',
    title: 'You can serve a rent increase now',
    getPath: getIncreasePath,
    dateLabel: 'Unchanged since',
  },
  rentIncreaseUpcoming: {
    icon: 'trending-up-outline',
    title: 'The rent can soon go up',
    getPath: getIncreasePath,
    dateLabel: 'No sooner than',
  },
};
