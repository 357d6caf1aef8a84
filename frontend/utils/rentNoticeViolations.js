import { formatDate } from './dates';

/** Why a method of service is unavailable. */
export const SERVICE_VIOLATION_MESSAGES = {
  emailServiceNotAllowed: 'The tenancy agreement doesn’t allow notices by email.',
  tenantEmailMissing: 'Every tenant needs an email address.',
  tenantErased: 'A tenant’s details have been erased, so this notice must go on paper.',
};

/** The violations that only retyping can fix: the wizard step that reports each, and its form field. */
export const FIELD_VIOLATIONS = {
  rentNotHigher: { step: 'rent', name: 'proposedRent', message: 'Enter a rent above the current one.' },
  chargesExceedRent: {
    step: 'charges',
    name: 'root.server',
    message: 'These charges add up to more than the rent that includes them. Check the amounts.',
  },
  legalNameMissing: {
    step: 'service',
    name: 'root.server',
    message: 'Enter each person’s real name, as on the tenancy agreement.',
  },
};

function describeInterval({ lastIncreaseDate, intervalEndDate, isExtraWeekRequired }, tenancy) {
  const endDate = formatDate(intervalEndDate);
  if (isExtraWeekRequired) {
    return {
      title: 'Too soon after the last increase',
      message: `The rent last went up on ${formatDate(lastIncreaseDate)}. To stop increases creeping earlier each year, the law needs 53 weeks this time, which is ${endDate}.`,
    };
  }
  return {
    title: `Less than 12 months since the ${lastIncreaseDate ? 'last increase' : 'tenancy started'}`,
    message: lastIncreaseDate
      ? `The rent last went up on ${formatDate(lastIncreaseDate)}, so it can’t go up again before ${endDate}.`
      : `It began on ${formatDate(tenancy.startDate)}, so the rent can’t go up before ${endDate}.`,
  };
}

/**
 * Return `{code, title, message, fix?}` for each violation in `assessment` that is not a field's.
 * `fix` is `{label, name, value}`: setting the form field `name` to `value` removes the violation.
 */
export function explainViolations(assessment, tenancy, serviceMethod) {
  const { nextValidEffectiveDate, earliestServedDate } = assessment;
  const dateFix = {
    label: `Start on ${formatDate(nextValidEffectiveDate)}`,
    name: 'effectiveDate',
    value: nextValidEffectiveDate,
  };
  const paperFix = { label: 'Deliver it by hand', name: 'serviceMethod', value: 'handDelivery' };
  const explanations = {
    noticePeriodTooShort: {
      title: 'Less than two months’ notice',
      message: `If the tenants get the notice on ${formatDate(assessment.servedDate)}, two months end on ${formatDate(assessment.noticeEndDate)}.`,
      fix: dateFix,
    },
    increaseIntervalTooShort: { ...describeInterval(assessment, tenancy), fix: dateFix },
    notPeriodStart: {
      title: 'Not a rent day',
      message: 'A new rent must start on the first day of a rent period, or the notice is void.',
      fix: dateFix,
    },
    servedDateTooEarly: {
      title: 'The tenants can’t get it that early',
      message: serviceMethod === 'post' ? 'Post takes two working days.' : 'A notice can’t be backdated.',
      fix: {
        label: `Deliver on ${formatDate(earliestServedDate)}`,
        name: `servedDates.${serviceMethod}`,
        value: earliestServedDate,
      },
    },
    noticeAlreadyOpen: {
      title: 'Another increase is waiting to start',
      message: 'A tenancy can have one at a time. Withdraw it from the tenancy before you serve another.',
    },
  };
  for (const [code, message] of Object.entries(SERVICE_VIOLATION_MESSAGES)) {
    explanations[code] = { title: 'This notice can’t go by email', message, fix: paperFix };
  }
  return assessment.violations
    .filter((code) => code in explanations)
    .map((code) => ({ code, ...explanations[code] }));
}
