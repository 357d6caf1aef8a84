const ORDER_TASK = { icon: 'cube-outline', getPath: (task) => `orders/${task.refId}`, dateLabel: 'Visit' };

export const marketplaceTaskKinds = {
  orderCheckFailed: { ...ORDER_TASK, icon: 'warning-outline', title: 'Put right a failed safety check' },
  orderDateProposed: { ...ORDER_TASK, title: 'Answer a supplier’s new date', dateLabel: 'Proposed' },
  orderDeclined: { ...ORDER_TASK, title: 'Rebook a declined order', dateLabel: 'Requested for' },
  orderReportOverdue: { ...ORDER_TASK, title: 'Chase a supplier’s report' },
  orderUnanswered: { ...ORDER_TASK, title: 'Chase an unanswered order', dateLabel: 'Requested for' },
  orderVisitMissed: { ...ORDER_TASK, title: 'Rebook a visit that had no access' },
};
