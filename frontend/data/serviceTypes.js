/** In display order. `deliverable` names what the supplier uploads. A certificate's key is its kind. */
export const SERVICE_TYPES = {
  gasSafety: {
    label: 'Gas safety check',
    shortLabel: 'Gas',
    icon: 'flame-outline',
    keywords: 'boiler CP12 certificate',
    deliverable: 'certificate',
  },
  eicr: {
    label: 'Electrical safety check',
    shortLabel: 'EICR',
    icon: 'flash-outline',
    keywords: 'EICR electrician wiring certificate',
    deliverable: 'certificate',
  },
  epc: {
    label: 'EPC assessment',
    shortLabel: 'EPC',
    icon: 'leaf-outline',
    keywords: 'energy performance certificate',
    deliverable: 'certificate',
  },
  inventory: { label: 'Inventory', icon: 'list-outline', keywords: 'clerk', deliverable: 'report' },
  checkIn: { label: 'Check-in', icon: 'log-in-outline', keywords: 'move in', deliverable: 'report' },
  checkOut: { label: 'Check-out', icon: 'log-out-outline', keywords: 'move out', deliverable: 'report' },
  cleaning: { label: 'Cleaning', icon: 'sparkles-outline', keywords: 'cleaner', deliverable: 'report' },
};
