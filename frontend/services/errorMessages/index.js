import { accountsErrorMessages } from './accountsErrorMessages';
import { agreementsErrorMessages } from './agreementsErrorMessages';
import { commonErrorMessages } from './commonErrorMessages';
import { complianceErrorMessages } from './complianceErrorMessages';
import { documentsErrorMessages } from './documentsErrorMessages';
import { filesErrorMessages } from './filesErrorMessages';
import { importsErrorMessages } from './importsErrorMessages';
import { inspectionsErrorMessages } from './inspectionsErrorMessages';
import { maintenanceErrorMessages } from './maintenanceErrorMessages';
import { marketplaceErrorMessages } from './marketplaceErrorMessages';
import { messagingErrorMessages } from './messagingErrorMessages';
import { offlineErrorMessages } from './offlineErrorMessages';
import { privacyErrorMessages } from './privacyErrorMessages';
import { propertiesErrorMessages } from './propertiesErrorMessages';
import { referencingErrorMessages } from './referencingErrorMessages';
import { rentNoticesErrorMessages } from './rentNoticesErrorMessages';
import { tenanciesErrorMessages } from './tenanciesErrorMessages';

const ERROR_MESSAGES = {
  ...commonErrorMessages,
  ...accountsErrorMessages,
  ...agreementsErrorMessages,
  ...complianceErrorMessages,
  ...documentsErrorMessages,
  ...filesErrorMessages,
  ...importsErrorMessages,
  ...inspectionsErrorMessages,
  ...maintenanceErrorMessages,
  ...marketplaceErrorMessages,
  ...messagingErrorMessages,
  ...offlineErrorMessages,
  ...privacyErrorMessages,
  ...propertiesErrorMessages,
  ...referencingErrorMessages,
  ...rentNoticesErrorMessages,
  ...tenanciesErrorMessages,
};

const MESSAGES_BY_STATUS = {
  401: 'You have been signed out. Sign in again to carry on.',
  403: 'You don’t have access to this. If you need it, ask whoever manages the property.',
  404: 'We couldn’t find this. It may have been removed.',
  409: 'This has changed since you opened it. Check it and try again.',
  413: 'That is too large to send. Try something smaller.',
  422: 'Some of these details aren’t right. Check them and try again.',
  429: 'That was too many tries. Wait a little and try again.',
  503: 'This isn’t available just now. Try again in a few minutes.',
};

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

/** Return the user's wording for `error`. An entry is a string or a function of `error.details`. */
export function getErrorMessage(error) {
  const entry = ERROR_MESSAGES[error.code] ?? MESSAGES_BY_STATUS[error.status] ?? FALLBACK_MESSAGE;
  return typeof entry === 'function' ? entry(error.details) : entry;
}
