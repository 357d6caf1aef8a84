import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useProperty } from '../../hooks/useProperties';
import { formatAddress } from '../../utils/addresses';
import { FieldFrame, PickerBox } from '../forms';
import { useDisclosure } from '../modals';
import PropertyPickerSheet from './PropertyPickerSheet';

/** The value is the id of an active property, or null. */
export default function PropertyField({
  control,
  name = 'propertyId',
  label = 'Property',
  hint,
  isOptional,
}) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const sheet = useDisclosure();
  // The picked row supplies the address even offline; only a preset id needs a request.
  const [pickedProperty, setPickedProperty] = useState(null);
  const isPicked = pickedProperty !== null && pickedProperty.id === field.value;
  const presetQuery = useProperty(isPicked ? null : field.value);
  const property = isPicked ? pickedProperty : presetQuery.data;

  function selectProperty(selectedProperty) {
    setPickedProperty(selectedProperty);
    field.onChange(selectedProperty.id);
  }

  return (
    <FieldFrame ref={ref} label={label} hint={hint} isOptional={isOptional} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        text={property && formatAddress(property)}
        placeholder={field.value ? 'Selected property' : 'Choose a property'}
        hasError={fieldState.invalid}
        onPress={sheet.open}
        onClear={isOptional && (() => field.onChange(null))}
      />
      <PropertyPickerSheet {...sheet.sheetProps} onSelect={selectProperty} />
    </FieldFrame>
  );
}
