import { useFieldArray } from 'react-hook-form';

import { AppText, Button, IconButton, Row, Section, Stack } from '../ui';
import TextField from './TextField';

/** A section of up to `maxCount` text fields. The value is an array of `{text}`. */
export default function TextListField({ control, name, title, description, itemName, kind, maxCount }) {
  const { fields, append, remove } = useFieldArray({ control, name });

  return (
    <Section title={title}>
      <AppText>{description}</AppText>
      {fields.map((field, index) => (
        <Row key={field.id} align="center">
          <Stack flex={1}>
            <TextField
              control={control}
              name={`${name}.${index}.text`}
              label={`${itemName} ${index + 1}`}
              kind={kind}
              autoComplete="off"
              isLast
            />
          </Stack>
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={`Remove ${itemName.toLowerCase()} ${index + 1}`}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {fields.length < maxCount && (
        <Button
          title={`Add a ${itemName.toLowerCase()}`}
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => append({ text: '' })}
        />
      )}
    </Section>
  );
}
