import { act, fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { failWith, getRequests, mockApi } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
import SigningSheet from '../../../components/agreements/SigningSheet';
import AgreementSigningScreen from '../AgreementSigningScreen';
import { createAgreement, createPdfHandlers } from './agreementFixtures';

const SIGN_ROUTE = 'POST /agreements/agreement-1/sign';

const getButton = (name) => screen.getByRole('button', { name });

function renderSigning(api) {
  return renderScreen(AgreementSigningScreen, {
    user: createUser('tenant'),
    params: { agreementId: 'agreement-1' },
    api: { 'GET /agreements/agreement-1': createAgreement(), ...createPdfHandlers('file-1'), ...api },
  });
}

async function openSigningSheet() {
  fireEvent(await screen.findByTestId('pdf-view'), 'load');
  fireEvent.press(getButton('Continue to sign'));
  fireEvent.changeText(await screen.findByLabelText('Your full name'), 'Siân Ŵyn');
}

async function drawAndSign() {
  await openSigningSheet();
  const events = [
    { x: 10, y: 20 },
    { x: 10, y: 20 },
    { x: 400, y: -5 },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('signature-gesture'), events));
  fireEvent.press(getButton('Agree and sign'));
}

test('signing is disabled until the PDF has been shown', async () => {
  await renderSigning();

  await screen.findByTestId('pdf-view');

  expect(getButton('Continue to sign')).toBeDisabled();
});

test('the signature is sent with the hash of the PDF that was shown', async () => {
  await renderSigning({
    [SIGN_ROUTE]: createAgreement({ status: 'partiallySigned' }),
  });

  await drawAndSign();

  expect(await screen.findByText('You’ve signed the agreement.')).toBeOnTheScreen();
  const { strokes, ...otherFields } = getRequests(SIGN_ROUTE)[0].body;
  expect(otherFields).toEqual({ typedName: 'Siân Ŵyn', pdfSha256: 'hash-1' });
  expect([strokes[0][0], strokes[0].at(-1)]).toEqual([
    [10, 20],
    [300, 0],
  ]);
});

test('an empty pad is refused before any request', async () => {
  await renderSigning();
  await openSigningSheet();

  fireEvent.press(getButton('Agree and sign'));

  expect(await screen.findByText('Draw your signature in the box.')).toBeOnTheScreen();
  expect(getRequests(SIGN_ROUTE)).toEqual([]);
});

test('going offline disables signing, with a message', async () => {
  const { setOnline } = await renderSigning();
  await openSigningSheet();

  await setOnline(false);

  expect(getButton('Agree and sign')).toBeDisabled();
  expect(screen.getAllByText('Connect to the internet to sign.')[0]).toBeOnTheScreen();
});

test('a new version must be shown before it can be signed, and the input is kept', async () => {
  function refuseStaleHash(request) {
    const agreement = createAgreement({ pdfFileId: 'file-2', pdfSha256: 'hash-2' });
    mockApi({ 'GET /agreements/agreement-1': agreement, ...createPdfHandlers('file-2') });
    return failWith(409, 'stalePdfSha256')(request);
  }
  await renderSigning({ [SIGN_ROUTE]: refuseStaleHash });

  await drawAndSign();

  await waitForElementToBeRemoved(() => screen.queryByLabelText('Your full name'));
  expect(screen.getByText(/changed while you were reading/)).toBeOnTheScreen();
  expect(getButton('Continue to sign')).toBeDisabled();

  fireEvent(await screen.findByTestId('pdf-view'), 'load');
  fireEvent.press(getButton('Continue to sign'));

  expect(await screen.findByDisplayValue('Siân Ŵyn')).toBeOnTheScreen();
  expect(screen.getByLabelText('Signature pad, signed')).toBeOnTheScreen();
});

test('the sheet waits for the reply when a refetch changes the agreement first', async () => {
  function commitWithoutReplying() {
    mockApi({
      'GET /agreements/agreement-1': createAgreement({ status: 'voided', voidReason: 'withdrawn' }),
    });
    return new Promise(() => {});
  }
  const { setOnline } = await renderSigning({ [SIGN_ROUTE]: commitWithoutReplying });
  await drawAndSign();
  await waitFor(() => expect(getRequests(SIGN_ROUTE)).toHaveLength(1));

  await setOnline(false);
  await setOnline(true);
  await screen.findByText(/It was withdrawn/, { includeHiddenElements: true });

  expect(screen.UNSAFE_getByType(SigningSheet).props.isVisible).toBe(true);
});

test('a withdrawn agreement says so and cannot be signed', async () => {
  const agreement = createAgreement({ status: 'voided', voidReason: 'withdrawn' });
  await renderSigning({ 'GET /agreements/agreement-1': agreement });

  expect(await screen.findByText(/It was withdrawn/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue to sign' })).toBeNull();
});
