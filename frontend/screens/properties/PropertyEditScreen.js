import { useState } from 'react';

import { FormScreen, useZodForm } from '../../components/forms';
import { PROPERTY_SECTIONS } from '../../components/properties/propertySections';
import { Callout, QueryScreen } from '../../components/ui';
import { useToast } from '../../contexts/ToastContext';
import { useProperty, useUpdateProperty } from '../../hooks/useProperties';
import { formatStreet } from '../../utils/addresses';

/** The route parameter `section` is a key of `PROPERTY_SECTIONS`. */
export default function PropertyEditScreen({ route: { params } }) {
  const propertyQuery = useProperty(params.propertyId);
  const section = PROPERTY_SECTIONS[params.section] ?? PROPERTY_SECTIONS.address;

  return (
    <QueryScreen query={propertyQuery} title={section.name}>
      {(property) => <SectionForm property={property} section={section} />}
    </QueryScreen>
  );
}

/** Omits untouched fields, which a colleague may have changed since the form opened. */
function getChanges(values, initialProperty) {
  const changes = Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== initialProperty[name]),
  );
  return 'postcode' in changes ? { ...changes, nation: values.nation } : changes;
}

function SectionForm({ property, section }) {
  const { showToast } = useToast();
  const updateProperty = useUpdateProperty();
  const [initialProperty] = useState(property);
  const form = useZodForm(section.schema, section.getValues(property));

  async function saveChanges(values) {
    await updateProperty.mutateAsync({ propertyId: property.id, ...getChanges(values, initialProperty) });
    showToast('Changes saved.');
  }

  return (
    <FormScreen
      form={form}
      title={section.name}
      subtitle={formatStreet(property)}
      submitLabel="Save changes"
      offlineAction="save your changes"
      onSubmit={saveChanges}
    >
      {section === PROPERTY_SECTIONS.owner && (
        <Callout
          tone="warning"
          message="A new owner who has an account will see this property’s history, but not your messages with the current one, who will lose access."
        />
      )}
      <section.Fields form={form} />
    </FormScreen>
  );
}
