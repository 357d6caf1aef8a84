export const AGENT_ROLES = ['agentAdmin', 'agentStaff'];
export const MANAGER_ROLES = [...AGENT_ROLES, 'landlord'];
export const MEMBER_ROLES = [...MANAGER_ROLES, 'tenant', 'supplier'];

/** Pseudo-roles for routing: a user without a membership, and nobody signed in. */
export const NO_MEMBERSHIP = 'noMembership';
export const SIGNED_OUT = 'signedOut';

export const SIGNED_IN_ROLES = [...MEMBER_ROLES, NO_MEMBERSHIP];

export const ROLE_LABELS = {
  agentAdmin: 'Agency admin',
  agentStaff: 'Agency staff',
  landlord: 'Landlord',
  tenant: 'Tenant',
  supplier: 'Supplier',
};

export function isAgent(user) {
  return AGENT_ROLES.includes(user.role);
}

export function isManager(user) {
  return MANAGER_ROLES.includes(user.role);
}

export function getRoutingRole(user) {
  return user ? (user.role ?? NO_MEMBERSHIP) : SIGNED_OUT;
}
