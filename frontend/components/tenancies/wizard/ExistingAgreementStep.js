import { getToday } from '../../../utils/dates';
import FileField from '../../files/FileField';
import { DateField } from '../../forms';
import { Heading } from '../../ui';
import EmailServiceField from '../EmailServiceField';

export default function ExistingAgreementStep({ control }) {
  return (
    <>
      <Heading
        title="Has the rent gone up?"
        message="These dates decide when it can next be raised. Leave them blank if it hasn’t."
      />
      <DateField
        control={control}
        name="firstRentIncreaseDate"
        label="First increase"
        maximumDate={getToday()}
        isOptional
      />
      <DateField
        control={control}
        name="lastRentIncreaseDate"
        label="Latest increase"
        maximumDate={getToday()}
        isOptional
      />
      <EmailServiceField control={control} />
      <FileField control={control} name="agreementFileId" label="Signed agreement" kind="pdf" isOptional />
    </>
  );
}
