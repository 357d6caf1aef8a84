import { useController } from 'react-hook-form';

import { FieldFrame, PickerBox } from '../../forms';
import { useDisclosure } from '../../modals';
import PropertyPickerSheet from '../../properties/PropertyPickerSheet';

/** A manager's choice of property. The value includes the address, which a draft must show offline. */
export default function HomeField({ control, onSelect }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'home' });
  const sheet = useDisclosure();

  function selectProperty({ id, address1 }) {
    field.onChange({ id, address1 });
    onSelect();
  }

  return (
    <FieldFrame ref={ref} label="Property" error={fieldState.error?.message}>
      <PickerBox
        label="Property"
        text={field.value?.address1}
        placeholder="Choose a property"
        hasError={fieldState.invalid}
        onPress={sheet.open}
      />
      <PropertyPickerSheet {...sheet.sheetProps} onSelect={selectProperty} />
    </FieldFrame>
  );
}
