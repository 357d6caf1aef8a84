import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '../../../../tests/support/render';
import { FieldFrame } from '../../forms';
import { Callout, ErrorState, WizardHeader } from '..';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test.each([
  [
    'a danger callout',
    <Callout key="0" tone="danger" title="Not saved" message="Retry." />,
    /^Not saved. Retry.$/,
  ],
  ['a field error', <FieldFrame key="1" label="Rent" error="Enter the rent." />, /^Enter the rent.$/],
  ['a failed query', <ErrorState key="2" error={{ status: 403 }} />, /access/],
  ['a wizard step', <WizardHeader key="3" step={2} stepCount={4} stepName="Rent" />, /^Step 2 of 4: Rent$/],
])('%s is announced', async (_, element, expectedPattern) => {
  await renderWithProviders(element);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(expectedPattern),
  );
});

test('an informational callout is not announced', async () => {
  await renderWithProviders(<Callout message="Tenants see this." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
