import { failWith, failWithNetworkError, getRequests, mockApi } from '../../../tests/support/mockApi';
import { api, setApiSession } from '../apiClient';

function startSession(token = 'token-1') {
  const onUnauthorized = jest.fn();
  setApiSession({ token, onUnauthorized });
  return onUnauthorized;
}

async function postTwice(firstHandler) {
  startSession();
  mockApi({ 'POST /orders': firstHandler });
  await api.post('/orders', { notes: 'Side door' }).catch(() => {});
  mockApi({ 'POST /orders': {} });
  await api.post('/orders', { notes: 'Side door' });
  return getRequests('POST /orders').map(({ headers }) => headers['Idempotency-Key']);
}

test('an error response becomes an ApiError with its code and details', async () => {
  mockApi({ 'GET /cap': failWith(422, 'depositAboveCap', { capPence: 150_000 }) });

  await expect(api.get('/cap')).rejects.toMatchObject({
    status: 422,
    code: 'depositAboveCap',
    details: { capPence: 150_000 },
  });
});

test('a POST repeated after a network error reuses its idempotency key', async () => {
  const [firstKey, secondKey] = await postTwice(failWithNetworkError);

  expect(secondKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test.each([
  ['a success', {}],
  ['a refusal', failWith(409)],
])('a POST repeated after %s gets a new idempotency key', async (_, firstHandler) => {
  const [firstKey, secondKey] = await postTwice(firstHandler);

  expect(secondKey).not.toBe(firstKey);
});

test('a 401 for an earlier session does not end the current one', async () => {
  mockApi({ 'GET /me': failWith(401) });
  startSession('token-1');
  const request = api.get('/me');
  const onUnauthorized = startSession('token-2');

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
