import { addressSchema, createOptionalSchema, emailSchema } from '../fieldSchemas';

const ADDRESS = { address1: ' 14 Ash Grove ', address2: '', town: 'Leeds', postcode: 'ls62ab' };

test('an email address is trimmed and lower-cased', () => {
  expect(emailSchema.parse(' Sam@Example.test ')).toBe('sam@example.test');
});

test('an optional field turns blank into null and validates anything else', () => {
  const schema = createOptionalSchema(emailSchema);

  expect(schema.parse('  ')).toBeNull();
  expect(schema.safeParse('sam@').success).toBe(false);
});

test('an address is normalized', () => {
  expect(addressSchema.parse(ADDRESS)).toEqual({
    address1: '14 Ash Grove',
    address2: null,
    town: 'Leeds',
    postcode: 'LS6 2AB',
  });
});

test('half a postcode is refused with an example', () => {
  const { error } = addressSchema.safeParse({ ...ADDRESS, postcode: 'LS6' });

  expect(error.issues[0].message).toBe('Enter a full UK postcode, like LS6 2AB.');
});
