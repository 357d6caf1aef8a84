import { useWatch } from 'react-hook-form';

import { ChipsField, DateField } from '../forms';

const GAS_OPTIONS = [
  { value: true, label: 'Has gas', icon: 'flame-outline' },
  { value: false, label: 'No gas', icon: 'close-circle-outline' },
];

export default function PropertyCertificateFields({ form: { control } }) {
  const hasGas = useWatch({ control, name: 'hasGas' });

  return (
    <>
      <ChipsField control={control} name="hasGas" label="Gas supply" options={GAS_OPTIONS} />
      {hasGas && (
        <DateField
          control={control}
          name="gasSafetyExpiry"
          label="Gas safety expiry"
          hint="A gas safety record lasts 12 months."
          isOptional
        />
      )}
      <DateField
        control={control}
        name="epcExpiry"
        label="EPC expiry"
        hint="An energy certificate lasts 10 years."
        isOptional
      />
      <DateField
        control={control}
        name="eicrExpiry"
        label="EICR expiry"
        hint="An electrical report lasts 5 years, unless it says less."
        isOptional
      />
    </>
  );
}
