import { z } from 'zod';

import { nameSchema } from '../../../utils/fieldSchemas';
import MountedFormSheet from '../../documents/MountedFormSheet';
import { TextField, useZodForm } from '../../forms';

/** Asks for the name of a room or an item, other than `takenNames`. It opens when it is mounted. */
export default function NameSheet({ label, initialName = '', takenNames = [], onSave, ...sheetProps }) {
  const isAvailable = (name) =>
    !takenNames.some((takenName) => takenName.toLowerCase() === name.toLowerCase());
  const schema = z.object({
    // The server collapses whitespace, and a room is identified by its name.
    name: nameSchema
      .transform((name) => name.replace(/\s+/g, ' ').normalize('NFC'))
      .refine(isAvailable, 'That name is already in use.'),
  });
  const form = useZodForm(schema, { name: initialName });

  return (
    <MountedFormSheet {...sheetProps} form={form} submitLabel="Save" onSubmit={({ name }) => onSave(name)}>
      <TextField control={form.control} name="name" label={label} autoFocus isLast />
    </MountedFormSheet>
  );
}
