import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPage, failWithNetworkError, getRequests } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
import PropertyEditScreen from '../PropertyEditScreen';
import PropertyWizardScreen from '../PropertyWizardScreen';

const DRAFT = {
  id: 'p1',
  status: 'draft',
  wizardStep: 2,
  address1: '14 Ash Grove',
  address2: null,
  town: 'Leeds',
  postcode: 'LS6 2AB',
  nation: 'england',
  type: null,
  bedrooms: null,
  isHmo: false,
  hasGas: true,
  landlord: null,
};

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  // Flush validation and the requests that it starts.
  await act(async () => {});
}

const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function renderDraft(values, { api, user } = {}) {
  const draft = { ...DRAFT, ...values };
  const result = await renderScreen(PropertyWizardScreen, {
    user,
    params: { propertyId: 'p1' },
    api: {
      'GET /properties/p1': () => ({ ...draft }),
      'PATCH /properties/p1': ({ body }) => ({ ...Object.assign(draft, body) }),
      'GET /contacts': createPage([]),
      ...api,
    },
  });
  await screen.findByText(/^Step \d of/);
  return result;
}

describe('the address step', () => {
  test('fills the town and nation from the postcode', async () => {
    await renderScreen(PropertyWizardScreen);

    enterText('Postcode', 'cf101aa');

    expect(screen.getByLabelText('Town or city')).toHaveDisplayValue('Cardiff');
    expect(screen.getByRole('radio', { name: 'Wales' })).toBeChecked();
  });

  test('keeps a town that was typed by hand', async () => {
    await renderScreen(PropertyWizardScreen);

    enterText('Town or city', 'Headingley');
    enterText('Postcode', 'LS6 2AB');

    expect(screen.getByLabelText('Town or city')).toHaveDisplayValue('Headingley');
  });

  test('asks for the nation in a border district', async () => {
    await renderScreen(PropertyWizardScreen);
    enterText('Address line 1', '4 Castle Street');
    enterText('Postcode', 'LS6 2AB');
    enterText('Postcode', 'HR3 5DF');

    await pressControl('button', 'Continue');

    expect(screen.getByText('Choose which nation the home is in.')).toBeOnTheScreen();
  });

  test('asks before adding an address twice', async () => {
    await renderScreen(PropertyWizardScreen, { api: { 'GET /properties': createPage([DRAFT]) } });
    enterText('Address line 1', '14 ash grove');
    enterText('Postcode', 'LS6 2AB');

    await pressControl('button', 'Continue');

    expect(screen.getByText('You already have this address')).toBeOnTheScreen();
    expect(getRequests('POST /properties')).toEqual([]);
  });
});

describe('a draft', () => {
  test('saves its answers with the next step', async () => {
    await renderDraft();

    await pressControl('radio', 'Flat');
    await pressControl('button', 'Continue');

    expect(await screen.findByText('Step 3 of 3')).toBeOnTheScreen();
    expect(getRequests('PATCH /properties/p1')[0].body).toEqual({
      type: 'flat',
      bedrooms: 2,
      isHmo: false,
      wizardStep: 3,
    });
  });

  test('stays on its step with its answers when the save fails', async () => {
    await renderDraft({}, { api: { 'PATCH /properties/p1': failWithNetworkError } });

    await pressControl('radio', 'Flat');
    await pressControl('button', 'Continue');

    expect(await screen.findByText(/couldn’t reach Fanlight/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Flat' })).toBeChecked();
  });

  test('keeps unsaved answers across a visit to an earlier step', async () => {
    await renderDraft({ wizardStep: 3, type: 'flat' });
    await pressControl('radio', 'No gas');

    await pressControl('button', 'Back');
    await pressControl('button', 'Continue');

    expect(await screen.findByRole('radio', { name: 'No gas' })).toBeChecked();
  });

  test('of an agent cannot finish without an owner', async () => {
    await renderDraft({ wizardStep: 4 }, { user: createUser('agentStaff') });

    await pressControl('button', 'Finish');

    expect(screen.getByText('Choose the owner, or add a new one.')).toBeOnTheScreen();
  });

  test('is deleted only after confirmation', async () => {
    await renderDraft({}, { api: { 'DELETE /properties/p1': '' } });

    await pressControl('button', 'Discard draft');
    expect(getRequests('DELETE /properties/p1')).toHaveLength(0);

    fireEvent.press(screen.getByText('Discard draft'));
    expect(await screen.findByText('Draft discarded.')).toBeOnTheScreen();
  });
});

test('an edit sends only the changed field', async () => {
  const property = { ...DRAFT, status: 'active' };
  await renderScreen(PropertyEditScreen, {
    params: { propertyId: 'p1', section: 'address' },
    api: { 'GET /properties/p1': property, 'PATCH /properties/p1': property },
  });
  fireEvent.changeText(await screen.findByLabelText('Address line 1'), '16 Ash Grove');

  await pressControl('button', 'Save changes');

  expect(getRequests('PATCH /properties/p1')[0].body).toEqual({ address1: '16 Ash Grove' });
});
