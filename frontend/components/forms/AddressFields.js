import { Stack } from '../ui';
import TextField from './TextField';

/** The fields of `addressSchema`, nested under `name`. */
export default function AddressFields({ control, name = 'address' }) {
  return (
    <Stack gap="lg">
      <TextField
        control={control}
        name={`${name}.address1`}
        label="Address line 1"
        kind="words"
        autoComplete="address-line1"
      />
      <TextField
        control={control}
        name={`${name}.address2`}
        label="Address line 2"
        kind="words"
        autoComplete="address-line2"
        isOptional
      />
      <TextField
        control={control}
        name={`${name}.town`}
        label="Town or city"
        kind="words"
        textContentType="addressCity"
      />
      <TextField control={control} name={`${name}.postcode`} label="Postcode" kind="postcode" isLast />
    </Stack>
  );
}
