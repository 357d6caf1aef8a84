import { FormScreen, useZodForm } from '../../components/forms';
import { PROPERTY_SECTIONS } from '../../components/properties/propertySections';
import { Heading } from '../../components/ui';
import { useChooseDefaultLandlord } from '../../hooks/useImports';

const { Fields, schema, getValues } = PROPERTY_SECTIONS.owner;

export default function ImportOwnerScreen({ route }) {
  const { importId } = route.params;
  const chooseDefaultLandlord = useChooseDefaultLandlord();
  const form = useZodForm(schema, getValues({}));

  return (
    <FormScreen
      form={form}
      title="Choose an owner"
      submitLabel="Use this owner"
      onSubmit={({ landlordId }) => chooseDefaultLandlord.mutateAsync({ importId, landlordId })}
    >
      <Heading
        title="Who owns the other homes?"
        message="They become the landlord of every home in this file that names none. If those homes have different owners, add a Landlord column instead."
      />
      <Fields form={form} />
    </FormScreen>
  );
}
