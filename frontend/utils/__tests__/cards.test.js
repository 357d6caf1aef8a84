import * as fc from 'fast-check';

import { cardSchema, formatCardExpiry, formatCardNumber } from '../cards';

const typeExpiry = (keys) => [...keys].reduce((text, key) => formatCardExpiry(text + key), '');

test.each([
  ['1230', '12/30'],
  ['330', '03/30'],
  ['1/30', '01/30'],
  ['01/2030', '01/30'],
])('the expiry %s becomes %s, whether typed or pasted', (text, expectedText) => {
  expect([typeExpiry(text), formatCardExpiry(text)]).toEqual([expectedText, expectedText]);
});

test('formatting keeps every digit of a card number', () => {
  const property = fc.property(fc.stringMatching(/^[0-9]{12,19}$/), (number) => {
    const card = cardSchema.parse({ number: formatCardNumber(number), expiry: '12/30', cvc: '123' });

    expect(card).toEqual({ number, expiryMonth: 12, expiryYear: 2030, cvc: '123' });
  });
  fc.assert(property, { seed: 1 });
});
