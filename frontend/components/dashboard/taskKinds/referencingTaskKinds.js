const getReferencePath = (task) => `references/${task.refId}`;

export const referencingTaskKinds = {
  referenceRefundOffered: {
    icon: 'card-outline',
    title: 'Claim your refund for a reference',
    getPath: getReferencePath,
    dateLabel: 'Paid',
  },
  referenceOverdue: {
    icon: 'hourglass-outline',
    title: 'A reference is taking too long',
    getPath: getReferencePath,
    dateLabel: 'Ordered',
  },
};
