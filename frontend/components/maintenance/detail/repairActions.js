/** The wording of each server action. One with a `noteSheet` asks for a note first. */
export const REPAIR_ACTIONS = {
  acknowledge: { title: 'Acknowledge', icon: 'eye-outline', toast: 'Repair acknowledged.' },
  start: { title: 'Start work', icon: 'construct-outline', toast: 'Repair in progress.' },
  resolve: {
    title: 'Mark as fixed',
    icon: 'checkmark-circle-outline',
    toast: 'Marked as fixed.',
    noteSheet: {
      message: 'Tenants who can see this repair will get your note and be asked to confirm.',
      label: 'What was done',
      submitLabel: 'It’s fixed',
      isOptional: true,
    },
  },
  confirm: { title: 'Yes, it’s fixed', icon: 'checkmark-circle-outline', toast: 'Thanks for confirming.' },
  close: {
    title: 'Close repair',
    icon: 'archive-outline',
    toast: 'Repair closed.',
    noteSheet: {
      message: 'Tenants who can see this repair will get your note. It can be reopened later.',
      label: 'Note',
      submitLabel: 'Close it',
      isOptional: true,
    },
  },
  reopen: {
    title: 'It’s not fixed',
    icon: 'refresh-outline',
    variant: 'secondary',
    toast: 'Repair reopened.',
    noteSheet: { label: 'What’s still wrong?', submitLabel: 'Reopen repair' },
  },
};
