import { MEMBER_ROLES, NO_MEMBERSHIP, SIGNED_OUT } from '../../utils/roles';
import { createInitialState, createLinkingOptions, getRoutesForRole } from '../linking';

function getRouteNames(role, path) {
  return createInitialState(path, createLinkingOptions(role)).routes.map(({ name }) => name);
}

test.each([...MEMBER_ROLES, NO_MEMBERSHIP, SIGNED_OUT])('%s has each route name and path once', (role) => {
  const names = getRoutesForRole(role).map(({ name }) => name);

  expect(names).toEqual([...new Set(names)]);
  // Parsing throws if two routes share a path.
  expect(getRouteNames(role, 'invites/abc').at(-1)).toBe('Invite');
});

test('a link opens above the tabs, so that it has a Back button', () => {
  expect(getRouteNames('agentAdmin', 'agency')).toEqual(['Tabs', 'AgencySettings']);
});

test.each(['agency', 'invites/%E0%A4%A', 'no/such/path'])('the link "%s" opens a tenant’s tabs', (path) => {
  expect(getRouteNames('tenant', path)[0]).toBe('Tabs');
  expect(getRouteNames('tenant', path)).not.toContain('AgencySettings');
});
