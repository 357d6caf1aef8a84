import { FormScreen, useZodForm } from '../../components/forms';
import TenancyQueryScreen from '../../components/tenancies/TenancyQueryScreen';
import TenantFields from '../../components/tenancies/TenantFields';
import { Callout } from '../../components/ui';
import { useToast } from '../../contexts/ToastContext';
import { useCorrectTenant } from '../../hooks/useTenancies';
import { formatHomeName, getTenancyPhase, isUnsigned } from '../../utils/tenancies';
import { createTenantSchema, toTenantValues } from '../../utils/tenancySchemas';

const TITLE = 'Tenant’s details';

export default function TenantCorrectionScreen({ route }) {
  return (
    <TenancyQueryScreen title={TITLE}>
      {(tenancy) => <TenantForm tenancy={tenancy} contactId={route.params.contactId} />}
    </TenancyQueryScreen>
  );
}

function TenantForm({ tenancy, contactId }) {
  const { showToast } = useToast();
  const tenant = tenancy.tenants.find(({ id }) => id === contactId);
  const isEmailOptional = !isUnsigned(tenancy);
  const form = useZodForm(createTenantSchema({ isEmailOptional }), toTenantValues(tenant), {
    duplicateTenantEmail: 'email',
  });
  const correction = useCorrectTenant(tenancy.id, contactId);

  function getConfirmation({ email }) {
    if (!tenant?.hasAccount || email === tenant.email) return null;
    return {
      title: 'Change their email?',
      message: `${tenant.email} loses access to this tenancy${email ? `, and an invite goes to ${email}` : ''}.`,
      confirmLabel: 'Change email',
      isDestructive: true,
    };
  }

  async function correctTenant(values) {
    await correction.mutateAsync(values);
    showToast('Details saved.');
  }

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={formatHomeName(tenancy)}
      submitLabel="Save"
      getConfirmation={getConfirmation}
      onSubmit={correctTenant}
    >
      <TenantFields control={form.control} isEmailOptional={isEmailOptional} />
      {getTenancyPhase(tenancy) === 'awaitingSignature' && (
        <Callout
          tone="warning"
          message="A new name or email changes the agreement, so any signatures so far are cancelled."
        />
      )}
      {tenancy.status === 'active' && (
        <Callout message="This is for the same person. If someone else is moving in, use Change sharers on the tenancy." />
      )}
    </FormScreen>
  );
}
