import { useWatch } from 'react-hook-form';

import { TextField } from '../../forms';
import TermsFields from '../TermsFields';

export default function TermsStep({ control, nation, isHmo }) {
  const isAlreadySigned = useWatch({ control, name: 'isAlreadySigned' });
  const roomField = (
    <TextField
      control={control}
      name="roomName"
      label="Room"
      kind="words"
      placeholder="The whole home"
      hint="In a shared house, name the room being let, such as Room 2."
      isOptional
    />
  );

  return (
    <>
      {isHmo && roomField}
      <TermsFields control={control} nation={nation} isAlreadySigned={isAlreadySigned} />
      {!isHmo && roomField}
    </>
  );
}
