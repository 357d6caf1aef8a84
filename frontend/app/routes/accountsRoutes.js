import AccountScreen from '../../screens/accounts/AccountScreen';
import AgencyBrandingScreen from '../../screens/accounts/AgencyBrandingScreen';
import AgencyDetailsScreen from '../../screens/accounts/AgencyDetailsScreen';
import AgencySettingsScreen from '../../screens/accounts/AgencySettingsScreen';
import AppointmentScreen from '../../screens/accounts/AppointmentScreen';
import InviteLinkScreen from '../../screens/accounts/InviteLinkScreen';
import InviteScreen from '../../screens/accounts/InviteScreen';
import NoMembershipScreen from '../../screens/accounts/NoMembershipScreen';
import NoticeAddressScreen from '../../screens/accounts/NoticeAddressScreen';
import OwnerFormScreen from '../../screens/accounts/OwnerFormScreen';
import ProfileScreen from '../../screens/accounts/ProfileScreen';
import RegisterScreen from '../../screens/accounts/RegisterScreen';
import SignInCodeScreen from '../../screens/accounts/SignInCodeScreen';
import SignInScreen from '../../screens/accounts/SignInScreen';
import WelcomeScreen from '../../screens/accounts/WelcomeScreen';
import { AGENT_ROLES, NO_MEMBERSHIP, SIGNED_IN_ROLES, SIGNED_OUT } from '../../utils/roles';

const ALL_ROLES = [SIGNED_OUT, ...SIGNED_IN_ROLES];

// Welcome and NoMembership are the root routes of their roles, so they come first.
export const accountsRoutes = [
  { name: 'Welcome', component: WelcomeScreen, path: 'welcome', roles: [SIGNED_OUT] },
  { name: 'NoMembership', component: NoMembershipScreen, path: 'home', roles: [NO_MEMBERSHIP] },
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', roles: [SIGNED_OUT] },
  { name: 'Register', component: RegisterScreen, roles: [SIGNED_OUT] },
  { name: 'SignInCode', component: SignInCodeScreen, roles: [SIGNED_OUT] },
  { name: 'InviteLink', component: InviteLinkScreen, path: 'invites', roles: ALL_ROLES },
  { name: 'Invite', component: InviteScreen, path: 'invites/:token', roles: ALL_ROLES },
  { name: 'Account', component: AccountScreen, path: 'account', roles: SIGNED_IN_ROLES },
  { name: 'Profile', component: ProfileScreen, path: 'account/profile', roles: SIGNED_IN_ROLES },
  { name: 'NoticeAddress', component: NoticeAddressScreen, path: 'account/address', roles: ['landlord'] },
  { name: 'AgencySettings', component: AgencySettingsScreen, path: 'agency', roles: AGENT_ROLES },
  { name: 'AgencyDetails', component: AgencyDetailsScreen, path: 'agency/details', roles: ['agentAdmin'] },
  { name: 'AgencyBranding', component: AgencyBrandingScreen, path: 'agency/branding', roles: ['agentAdmin'] },
  { name: 'OwnerForm', component: OwnerFormScreen, roles: AGENT_ROLES },
  {
    name: 'Appointment',
    component: AppointmentScreen,
    path: 'appointments/:appointmentId',
    roles: ['agentAdmin'],
  },
];
