import { useController } from 'react-hook-form';

import { RowGroup } from '../ui';
import FieldFrame from './FieldFrame';
import SwitchRow from './SwitchRow';

export default function SwitchField({ control, name, ...rowProps }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });

  return (
    <FieldFrame ref={ref} error={fieldState.error?.message}>
      <RowGroup>
        <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />
      </RowGroup>
    </FieldFrame>
  );
}
