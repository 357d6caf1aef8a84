import { useController } from 'react-hook-form';

import FieldFrame from './FieldFrame';
import TextBox from './TextBox';

export default function TextField({ control, name, label, hint, isOptional, ...boxProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} error={error?.message}>
      <TextBox
        ref={ref}
        label={label}
        value={value ?? ''}
        hasError={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...boxProps}
      />
    </FieldFrame>
  );
}
