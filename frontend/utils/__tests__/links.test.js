import { getLinkPath } from '../links';

test.each([
  ['fanlight://invites/abc', 'invites/abc'],
  ['fanlight:///invites/abc', 'invites/abc'],
  ['https://app.example.test/invites/abc', 'invites/abc'],
  ['http://localhost:8081/properties?status=draft', 'properties?status=draft'],
  ['https://app.example.test', ''],
  ['/tenancies/1', 'tenancies/1'],
])('the path of %s is "%s"', (url, expectedPath) => {
  expect(getLinkPath(url)).toBe(expectedPath);
});
