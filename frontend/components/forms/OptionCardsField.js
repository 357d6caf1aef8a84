import { useController } from 'react-hook-form';

import { OptionCard, Stack } from '../ui';
import FieldFrame from './FieldFrame';

export default function OptionCardsField({ control, name, label, hint, options }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });

  return (
    <FieldFrame ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
      <Stack role="radiogroup" aria-label={label}>
        {options.map(({ value, label: title, price, ...cardProps }) => (
          <OptionCard
            key={String(value)}
            {...cardProps}
            title={title}
            value={price}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Stack>
    </FieldFrame>
  );
}
