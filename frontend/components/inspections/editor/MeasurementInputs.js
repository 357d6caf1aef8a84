import { FieldFrame, TextBox } from '../../forms';
import { Row, Stack } from '../../ui';
import useAutosavedText from './useAutosavedText';

const COUNT_FIELD = {
  name: 'occupierCount',
  kind: 'number',
  isValid: (text) => /^\d{1,2}$/.test(text),
  parse: Number,
  error: 'Enter a whole number up to 99.',
};
const parseDecimal = (text) => Number(text.replace(',', '.'));
const FIELDS_BY_KIND = {
  meter: [{ name: 'meterReading', label: 'Reading', kind: 'decimal', isValid: () => true, parse: String }],
  occupancy: [{ ...COUNT_FIELD, label: 'Number of people' }],
  bedroomSize: [
    {
      name: 'areaSquareMetres',
      label: 'Floor area',
      kind: 'decimal',
      suffix: 'm²',
      isValid: (text) => /^\d{1,3}([.,]\d{0,2})?$/.test(text) && parseDecimal(text) > 0,
      parse: parseDecimal,
      error: 'Enter an area such as 9.5.',
    },
    { ...COUNT_FIELD, label: 'Adults' },
  ],
};

export default function MeasurementInputs({ item, saveItem }) {
  return (
    <Row gap="md" align="flex-start">
      {FIELDS_BY_KIND[item.kind].map((field) => (
        <MeasurementInput key={field.name} field={field} item={item} saveItem={saveItem} />
      ))}
    </Row>
  );
}

function MeasurementInput({ field, item, saveItem }) {
  const isAccepted = (text) => text === '' || field.isValid(text);
  const inputProps = useAutosavedText(
    item[field.name]?.toString(),
    (text) => isAccepted(text) && saveItem({ [field.name]: text === '' ? null : field.parse(text) }),
  );
  const hasError = !isAccepted(inputProps.value);

  return (
    <Stack flex={1}>
      <FieldFrame label={field.label} error={hasError ? field.error : undefined}>
        <TextBox
          {...inputProps}
          label={`${item.item}: ${field.label}`}
          kind={field.kind}
          suffix={field.suffix}
          maxLength={40}
          hasError={hasError}
        />
      </FieldFrame>
    </Stack>
  );
}
