import { useController } from 'react-hook-form';

import FieldFrame from './FieldFrame';
import TextBox from './TextBox';

export default function TextField({
  control,
  name,
  label,
  hint,
  isOptional,
  formatText,
  onChangeText,
  ...boxProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function handleChangeText(text) {
    onChange(formatText ? formatText(text) : text);
    onChangeText?.(text);
  }

  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} error={error?.message}>
      <TextBox
        ref={ref}
        label={label}
        value={value ?? ''}
        hasError={Boolean(error)}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        {...boxProps}
      />
    </FieldFrame>
  );
}
