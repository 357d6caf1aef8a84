import { TextField } from '../forms';

/** The user's own name, as the form field `name`. */
export default function NameField(fieldProps) {
  return (
    <TextField
      name="name"
      label="Your full name"
      kind="name"
      hint="As it should appear on agreements and notices."
      {...fieldProps}
    />
  );
}
