import { ApiError } from '../ApiError';
import { setServerErrors } from '../formErrors';

function getMarkedFields(errorFields, fieldNames) {
  const form = { getValues: () => ({ rent: '', tenants: [{ email: '' }] }), setError: jest.fn() };
  setServerErrors(form, new ApiError({ status: 422, code: 'invalidInput', ...errorFields }), fieldNames);
  return form.setError.mock.calls.map(([name]) => name);
}

test('a nested schema failure marks its form field', () => {
  const details = { fields: { tenants: { 0: { email: ['Not a valid email address.'] } } } };

  expect(getMarkedFields({ details })).toEqual(['tenants.0.email']);
});

test('a server field can be mapped to a form field with another name', () => {
  expect(getMarkedFields({ details: { field: 'rentPence' } }, { rentPence: 'rent' })).toEqual(['rent']);
});

test('an error about a field that the form lacks goes to the banner', () => {
  expect(getMarkedFields({ details: { field: 'propertyId' } })).toEqual(['root.server']);
});
