export const privacyErrorMessages = {
  applicantCheckInProgress: 'The checks are still running. You can erase this applicant once they finish.',
  applicantIsTenant: 'This applicant became a tenant. Erase their details from the tenancy instead.',
  personHasAccount: 'This person has an account, so only they can ask for their details to be erased.',
};
