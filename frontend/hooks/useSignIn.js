import { useAuth } from '../contexts/AuthContext';
import { requestSignInCode, verifySignInCode } from '../services/authService';

export function useSignIn() {
  const { startSession } = useAuth();

  return {
    requestCode: requestSignInCode,
    /** `credentials` is `{email, code}`, with `name`, `role` and `agencyName` to register. */
    verifyCode: async (credentials) => startSession(await verifySignInCode(credentials)),
  };
}
