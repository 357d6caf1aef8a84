import { useController } from 'react-hook-form';

import { Section } from '../ui';
import FieldFrame from './FieldFrame';
import SignaturePad from './SignaturePad';

/** A drawn signature. The value is the API's `strokes`, initially `[]`; see `signatureShape`. */
export default function SignatureField({ control, name = 'strokes', label = 'Signature' }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const clearAction = { title: 'Clear', onPress: () => field.onChange([]) };

  return (
    <Section title={label} action={field.value.length > 0 && clearAction}>
      <FieldFrame ref={ref} hint="Sign with your finger." error={fieldState.error?.message}>
        <SignaturePad
          strokes={field.value}
          onAddStroke={(stroke) => field.onChange([...field.value, stroke])}
        />
      </FieldFrame>
    </Section>
  );
}
