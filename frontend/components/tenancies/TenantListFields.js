import { useFieldArray } from 'react-hook-form';

import { toTenantValues } from '../../utils/tenancySchemas';
import { Button, Card, IconButton } from '../ui';
import TenantFields from './TenantFields';

const MAX_TENANT_COUNT = 12;

/** One card of fields for each tenant in the array `name`, which keeps at least `minimumCount`. */
export default function TenantListFields({
  control,
  name,
  itemLabel,
  addLabel,
  minimumCount,
  isEmailOptional,
}) {
  const { fields, append, remove } = useFieldArray({ control, name });

  return (
    <>
      {fields.map((field, index) => {
        const title = fields.length > 1 ? `${itemLabel} ${index + 1}` : itemLabel;
        const removeButton = fields.length > minimumCount && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={`Remove ${title}`}
            onPress={() => remove(index)}
          />
        );
        return (
          <Card key={field.id} title={title} accessory={removeButton} role="group" aria-label={title}>
            <TenantFields
              control={control}
              namePrefix={`${name}.${index}.`}
              isEmailOptional={isEmailOptional}
            />
          </Card>
        );
      })}
      {fields.length < MAX_TENANT_COUNT && (
        <Button
          title={addLabel}
          icon="person-add-outline"
          variant="tinted"
          onPress={() => append(toTenantValues())}
        />
      )}
    </>
  );
}
