import * as fc from 'fast-check';

import { agreementFormSchema, convertToFormValues, convertToOptions } from '../agreementForm';

const textArbitrary = fc.constantFrom('Łukasz Żak', 'A & B <Lettings>', 'Two\nlines');
const billArbitrary = fc.oneof(
  fc.constant({ type: 'water', charge: 'included', amountPence: null }),
  fc.record({
    type: fc.constant('gas'),
    charge: fc.constant('additional'),
    amountPence: fc.option(fc.integer({ min: 1, max: 100_000_000 })),
  }),
);
const optionsArbitrary = fc.record({
  uploadedFileId: fc.constant(null),
  bills: fc.array(billArbitrary),
  extraClauses: fc.array(textArbitrary),
  jointLandlordNames: fc.array(textArbitrary),
  serviceAddress: fc.constantFrom(null, {
    address1: '1 Elm Road',
    address2: null,
    town: 'Leeds',
    postcode: 'LS6 2AB',
  }),
  supportDescription: fc.option(textArbitrary),
});

const parseOptions = (values) => convertToOptions(agreementFormSchema.parse(values));

test('saving an untouched form changes no option', () => {
  fc.assert(
    fc.property(optionsArbitrary, (options) => {
      expect(parseOptions(convertToFormValues(options))).toEqual(options);
    }),
    { seed: 1 },
  );
});

test('an amount that is no longer shown is neither validated nor sent', () => {
  const values = {
    ...convertToFormValues(),
    bills: [{ type: 'gas', payment: 'included', amountPence: 'x' }],
  };

  expect(parseOptions(values).bills).toEqual([{ type: 'gas', charge: 'included', amountPence: null }]);
});
