export const complianceErrorMessages = {
  certificateExpired: 'This certificate has already expired. Check its dates, or upload a newer one.',
  certificateExpiryTooLate: 'This kind of certificate doesn’t last that long. Check the year.',
  certificateNotOnFile: 'There is no copy on file yet. Upload the certificate to the property first.',
  depositDetailMissing: 'Add this to record the deposit as protected.',
  issueDateInFuture: 'Choose today or an earlier date.',
  moveInDateInFuture: 'Choose today or an earlier date.',
};
