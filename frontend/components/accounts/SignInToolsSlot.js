import { useAdapters } from '../../contexts/AdaptersContext';

/** Renders the entry point's `SignInTools` component, if it passed one. */
export default function SignInToolsSlot({ email }) {
  const { SignInTools } = useAdapters();
  return SignInTools ? <SignInTools email={email} /> : null;
}
