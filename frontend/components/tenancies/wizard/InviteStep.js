import { Callout, Heading } from '../../ui';
import TenantsSection from '../TenantsSection';

function getHeading({ tenants, isAlreadySigned }) {
  if (tenants.every(({ hasAccount, inviteStatus }) => hasAccount || inviteStatus === 'pending')) {
    return {
      title: 'Your tenants are invited',
      message: 'An invite works for 7 days. Tap a name to send another.',
    };
  }
  const message = isAlreadySigned
    ? 'With the app, tenants can report repairs, read their documents and message you. You can also do this later.'
    : 'Each tenant gets an email with a link that works for 7 days. They need it to read and sign the agreement.';
  return { title: 'Invite your tenants', message };
}

export default function InviteStep({ tenancy }) {
  return (
    <>
      {tenancy.isAlreadySigned && <Callout tone="success" message="The tenancy has been added." />}
      <Heading {...getHeading(tenancy)} />
      <TenantsSection tenancy={tenancy} isManagerView />
      {tenancy.status === 'draft' && (
        <Callout
          tone="warning"
          message="The agreement hasn’t been sent yet. You can send it later from the tenancy."
        />
      )}
    </>
  );
}
