export const maintenanceErrorMessages = {
  assigneeNotManager: 'That person no longer looks after this property. Choose someone else.',
  noCurrentTenancy: 'Your tenancy here has ended. Please phone your landlord or agent instead.',
  repairAlreadySent: 'This was already received, so you can discard this copy.',
  repairAlreadyShared: 'Tenants can already see this repair.',
  repairNotOpen: 'This repair has been finished. Reopen it to make changes.',
  tooManyRepairPhotos: ({ maxCount }) => `A repair can have up to ${maxCount} photos.`,
  visitDateInPast: 'Choose today or a later date.',
};
