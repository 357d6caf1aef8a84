import NoticeAddressScreen from '../../frontend/screens/accounts/NoticeAddressScreen';
import PropertyWizardScreen from '../../frontend/screens/properties/PropertyWizardScreen';
import TenancyWizardScreen from '../../frontend/screens/tenancies/TenancyWizardScreen';
import { fillField } from '../support/actions';
import { renderScreen } from '../support/render';

const mockOnRender = jest.fn();

jest.mock('../../frontend/components/forms/FieldFrame', () => {
  const { Profiler } = require('react');
  const FieldFrame = jest.requireActual('../../frontend/components/forms/FieldFrame').default;
  return function ProfiledField(props) {
    return (
      <Profiler id={props.label ?? 'unlabelled'} onRender={mockOnRender}>
        <FieldFrame {...props} />
      </Profiler>
    );
  };
});

const PROPERTY = { id: 'property-1', address1: '14 Albion Terrace', nation: 'england' };

test.each([
  ['an address form', NoticeAddressScreen, 'Address line 1', undefined],
  ['the property wizard', PropertyWizardScreen, 'Address line 1', undefined],
  ['the tenancy wizard', TenancyWizardScreen, 'Full name', { propertyId: PROPERTY.id }],
])('a keystroke in %s renders only its own field', async (_, Component, label, params) => {
  await renderScreen(Component, { params, api: { 'GET /properties/property-1': PROPERTY } });
  // The first character also marks the form as changed.
  await fillField(label, 'A');
  mockOnRender.mockClear();

  await fillField(label, 'Al');

  expect(new Set(mockOnRender.mock.calls.map(([id]) => id))).toEqual(new Set([label]));
});
