import { z } from 'zod';

import {
  createChoiceSchema,
  createOptionalSchema,
  createSwitchedSchema,
  moneySchema,
  nameSchema,
} from './fieldSchemas';
import { formatPenceInput, parsePence } from './money';
import { signatureShape } from './signature';

export const CHARGE_LABELS = {
  councilTax: 'Council tax',
  water: 'Water',
  fuel: 'Electricity, gas or other fuel',
  communications: 'Phone, internet or TV',
  fixedService: 'Fixed service charges',
};

const optionalMoneySchema = createOptionalSchema(moneySchema);

const increaseHistorySchema = z.intersection(
  createSwitchedSchema('hasPastIncrease', {
    firstRentIncreaseDate: createChoiceSchema('Choose the date of the first increase.'),
    lastRentIncreaseDate: createChoiceSchema('Choose the date of the latest increase.'),
  }),
  z.object({
    isHistoryConfirmed: z.literal(true, 'Confirm this, because a wrong date makes the notice void.'),
  }),
);

/** Each step validates only its own fields. */
export const STEP_SCHEMAS = {
  rent: z.intersection(z.object({ proposedRent: moneySchema }), increaseHistorySchema),
  date: z.object({ effectiveDate: createChoiceSchema('Choose a date.') }),
  charges: createSwitchedSchema('hasCharges', {
    charges: z.record(z.string(), z.object({ existing: optionalMoneySchema, proposed: optionalMoneySchema })),
  }),
  service: z.object({
    legalNames: z.array(z.object({ name: nameSchema })),
    jointLandlordNames: z.array(z.object({ text: nameSchema })),
  }),
  signature: z.object(signatureShape),
};

function getChargeValues(charges) {
  const formatAmount = (pence) => formatPenceInput(pence || null);
  return Object.fromEntries(
    Object.keys(CHARGE_LABELS).map((type) => {
      const { existingPence, proposedPence } = charges.find((charge) => charge.type === type) ?? {};
      return [type, { existing: formatAmount(existingPence), proposed: formatAmount(proposedPence) }];
    }),
  );
}

export function getInitialValues(tenancy, defaults) {
  const serviceOption = defaults.serviceOptions.find(({ violations }) => violations.length === 0);
  const { firstRentIncreaseDate, lastRentIncreaseDate } = tenancy;
  return {
    proposedRent: '',
    hasPastIncrease:
      defaults.isIncreaseHistoryEditable && Boolean(firstRentIncreaseDate ?? lastRentIncreaseDate),
    firstRentIncreaseDate,
    lastRentIncreaseDate,
    isHistoryConfirmed: !defaults.isIncreaseHistoryEditable,
    effectiveDate: serviceOption.earliestEffectiveDate,
    hasCharges: defaults.charges.length > 0,
    charges: getChargeValues(defaults.charges),
    serviceMethod: serviceOption.method,
    servedDates: Object.fromEntries(
      defaults.serviceOptions.map(({ method, earliestServedDate }) => [method, earliestServedDate]),
    ),
    legalNames: defaults.erasedParties.map(({ contactId }) => ({ contactId, name: '' })),
    jointLandlordNames: defaults.jointLandlordNames.map((text) => ({ text })),
    includesLandlordContactDetails: true,
    typedName: '',
    strokes: [],
  };
}

/** Return the charges that have an amount, from the form's unparsed `values`. */
export function getCharges(values) {
  if (!values.hasCharges) return [];
  return Object.entries(values.charges)
    .map(([type, { existing, proposed }]) => ({
      type,
      existingPence: parsePence(existing) ?? 0,
      proposedPence: parsePence(proposed) ?? 0,
    }))
    .filter(({ existingPence, proposedPence }) => existingPence + proposedPence > 0);
}

/** Return the part of a request that decides which dates are valid. */
export function buildDateProposal(tenancy, defaults, values) {
  const getPastDate = (name) => (values.hasPastIncrease ? values[name] : null);
  const increaseHistory = {
    firstRentIncreaseDate: getPastDate('firstRentIncreaseDate'),
    lastRentIncreaseDate: getPastDate('lastRentIncreaseDate'),
  };
  return {
    tenancyId: tenancy.id,
    proposedRentPence: parsePence(values.proposedRent),
    effectiveDate: values.effectiveDate,
    serviceMethod: values.serviceMethod,
    servedDate: values.servedDates[values.serviceMethod],
    increaseHistory: defaults.isIncreaseHistoryEditable ? increaseHistory : null,
  };
}

/** Return a whole request but for its signature. Names that are still blank are left out. */
export function buildProposal(tenancy, defaults, values) {
  return {
    ...buildDateProposal(tenancy, defaults, values),
    charges: getCharges(values),
    legalNames: values.legalNames.filter(({ name }) => name.trim()),
    jointLandlordNames: values.jointLandlordNames.map(({ text }) => text.trim()).filter(Boolean),
    includesLandlordContactDetails: values.includesLandlordContactDetails,
  };
}
