import { useController } from 'react-hook-form';

import PhotosInput from './PhotosInput';

/** `PhotosInput` as a form field. Its default value is `[]`. */
export default function PhotosField({ control, name, ...inputProps }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });

  return (
    <PhotosInput
      {...inputProps}
      ref={ref}
      photos={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
