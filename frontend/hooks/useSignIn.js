import { useAuth } from '../contexts/AuthContext';
import { usePendingLink } from '../contexts/PendingLinkContext';
import { requestSignInCode, verifySignInCode } from '../services/authService';
import { acceptInvite } from '../services/invitesService';

export function useSignIn() {
  const { startSession } = useAuth();
  const { setPendingPath } = usePendingLink();

  /** `credentials` is `{email, code}`, with `name`, `role` and `agencyName` to register. */
  async function verifyCode({ inviteToken, ...credentials }) {
    const session = await verifySignInCode(credentials);
    if (!inviteToken) return startSession(session);

    // The code is now used, so a failed acceptance still signs in, and the invite screen shows why.
    const invitedUser = await acceptInvite(inviteToken, session.token).catch(() => null);
    setPendingPath(invitedUser ? null : `invites/${inviteToken}`);
    return startSession({ token: session.token, user: invitedUser ?? session.user });
  }

  return { requestCode: requestSignInCode, verifyCode };
}
