import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { ChipsField, DateField, FormScreen, MoneyField, useZodForm } from '../../components/forms';
import TenancyQueryScreen from '../../components/tenancies/TenancyQueryScreen';
import TenantListFields from '../../components/tenancies/TenantListFields';
import { Callout } from '../../components/ui';
import { useTenancyAction } from '../../hooks/useTenancies';
import { formatPenceInput } from '../../utils/money';
import { formatHomeName } from '../../utils/tenancies';
import { createTenantSchema, termsShape } from '../../utils/tenancySchemas';

const TITLE = 'Change sharers';
const changeSchema = z.object({
  leavingTenantIds: z.array(z.string()),
  newTenants: z.array(createTenantSchema({ isEmailOptional: false })),
  startDate: termsShape.startDate,
  depositPence: termsShape.depositPence,
});

export default function SharerChangeScreen() {
  return (
    <TenancyQueryScreen title={TITLE}>
      {(tenancy) => <SharerChangeForm tenancy={tenancy} />}
    </TenancyQueryScreen>
  );
}

function SharerChangeForm({ tenancy }) {
  const navigation = useNavigation();
  const form = useZodForm(changeSchema, {
    leavingTenantIds: [],
    newTenants: [],
    startDate: null,
    depositPence: formatPenceInput(tenancy.depositPence),
  });
  const { control } = form;
  const successorMutation = useTenancyAction(tenancy.id, 'successors');
  const tenantOptions = tenancy.tenants.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={formatHomeName(tenancy)}
      submitLabel="Draft the new tenancy"
      onSubmit={successorMutation.mutateAsync}
      onSuccess={({ id }) => navigation.replace('TenancyWizard', { tenancyId: id })}
    >
      <Callout message="Everyone who will live here signs a new agreement at the same rent. The current tenancy runs until they have." />
      {tenantOptions.length > 1 && (
        <ChipsField
          control={control}
          name="leavingTenantIds"
          label="Who is leaving?"
          options={tenantOptions}
          isMultiple
        />
      )}
      <TenantListFields
        control={control}
        name="newTenants"
        itemLabel="New tenant"
        addLabel="Add someone moving in"
        minimumCount={0}
      />
      <DateField
        control={control}
        name="startDate"
        label="New tenancy starts"
        hint="The current one ends the day before."
      />
      <MoneyField
        control={control}
        name="depositPence"
        label="Deposit carried over"
        hint="Tell your deposit scheme about the change of names."
        isLast
      />
    </FormScreen>
  );
}
