export const documentsErrorMessages = {
  documentProtected: 'This document is part of the property’s record, so it can’t be changed or deleted.',
  documentNotOwned: 'Only the agency or landlord who added this document can do that.',
  noTenancyToShareWith:
    'Nobody is living here at the moment. Choose a tenancy, or keep it from tenants for now.',
  sharedTenancyAmbiguous: 'This home has several tenancies. Choose one, or the whole house.',
  sharedTenancyClosed: 'That tenancy has ended, so nothing new can be shared with it.',
  uploadInterrupted: 'The app closed before this finished uploading. Try again.',
};
