import { useQuery } from '@tanstack/react-query';

import { useDisclosure } from '../../frontend/components/modals';
import { Button, Row, Section } from '../../frontend/components/ui';
import { useToast } from '../../frontend/contexts/ToastContext';
import { useSignIn } from '../../frontend/hooks/useSignIn';
import { ROLE_LABELS } from '../../frontend/utils/roles';
import { fetchDemoAccounts, obtainSignInCode } from './devService';
import { InboxSheet } from './InboxSheet';

/** One-tap demo logins and the local inbox. With `email`, only that address's inbox. */
export function SignInTools({ email }) {
  const inbox = useDisclosure();
  const { verifyCode } = useSignIn();
  const { showToast } = useToast();
  const { data: accounts = [] } = useQuery({ queryKey: ['demoAccounts'], queryFn: fetchDemoAccounts });
  const accountsByRole = Object.keys(ROLE_LABELS).flatMap(
    (role) => accounts.find((account) => account.role === role) ?? [],
  );

  async function signInAs(account) {
    try {
      await verifyCode({ email: account.email, code: await obtainSignInCode(account.email) });
    } catch (error) {
      showToast(error.message, 'danger');
    }
  }

  return (
    <Section title="Development only">
      <Row wrap>
        {!email &&
          accountsByRole.map((account) => (
            <Button
              key={account.role}
              title={ROLE_LABELS[account.role]}
              aria-label={`Demo ${ROLE_LABELS[account.role].toLowerCase()}`}
              variant="secondary"
              isCompact
              onPress={() => signInAs(account)}
            />
          ))}
        <Button title="Inbox" icon="mail-outline" variant="tinted" isCompact onPress={inbox.open} />
      </Row>
      <InboxSheet initialEmail={email} {...inbox.sheetProps} />
    </Section>
  );
}
