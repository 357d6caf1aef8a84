import { TextField } from '../forms';

/** The fields of `createTenantSchema`, with names that start with `namePrefix`. */
export default function TenantFields({ control, namePrefix = '', isEmailOptional }) {
  // Autofill would offer the manager's own details.
  return (
    <>
      <TextField
        control={control}
        name={`${namePrefix}name`}
        label="Full name"
        kind="name"
        autoComplete="off"
      />
      <TextField
        control={control}
        name={`${namePrefix}email`}
        label="Email"
        kind="email"
        autoComplete="off"
        isOptional={isEmailOptional}
      />
      <TextField
        control={control}
        name={`${namePrefix}phone`}
        label="Phone"
        kind="phone"
        autoComplete="off"
        isOptional
        isLast
      />
    </>
  );
}
