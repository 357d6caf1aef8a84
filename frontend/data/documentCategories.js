export const DOCUMENT_CATEGORIES = {
  agreement: { label: 'Agreement', icon: 'create-outline', tone: 'success' },
  notice: { label: 'Notice', icon: 'mail-outline', tone: 'warning' },
  gasSafety: { label: 'Gas safety', icon: 'flame-outline', tone: 'warning' },
  epc: { label: 'Energy (EPC)', icon: 'leaf-outline', tone: 'success' },
  eicr: { label: 'Electrical (EICR)', icon: 'flash-outline', tone: 'warning' },
  deposit: { label: 'Deposit', icon: 'wallet-outline', tone: 'success' },
  inventory: { label: 'Inventory', icon: 'list-outline', tone: 'info' },
  inspection: { label: 'Inspection', icon: 'clipboard-outline', tone: 'info' },
  licence: { label: 'Licence', icon: 'ribbon-outline', tone: 'info' },
  insurance: { label: 'Insurance', icon: 'shield-checkmark-outline', tone: 'info' },
  invoice: { label: 'Invoice', icon: 'receipt-outline', tone: 'neutral' },
  other: { label: 'Other', icon: 'document-text-outline', tone: 'neutral' },
};
