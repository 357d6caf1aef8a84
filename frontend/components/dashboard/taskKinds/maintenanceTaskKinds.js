const REPAIR_TASK = {
  icon: 'construct-outline',
  getPath: (task) => `maintenance-requests/${task.refId}`,
  dateLabel: 'Reported',
};

export const maintenanceTaskKinds = {
  emergencyRepair: { ...REPAIR_TASK, icon: 'warning-outline', title: 'Deal with an emergency repair' },
  urgentRepairReported: { ...REPAIR_TASK, title: 'Respond to an urgent repair', badgeLabel: 'Urgent' },
  repairReported: { ...REPAIR_TASK, title: 'Respond to a new repair' },
  repairVisitPassed: { ...REPAIR_TASK, title: 'Check that a repair was done', dateLabel: 'Visit' },
};
