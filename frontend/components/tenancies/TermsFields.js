import { RENT_PERIOD_OPTIONS } from '../../utils/tenancySchemas';
import { ChipsField, DateField, MoneyField } from '../forms';
import DepositField from './DepositField';

/** The fields of `termsShape`. */
export default function TermsFields({ control, nation, isAlreadySigned }) {
  return (
    <>
      <DateField
        control={control}
        name="startDate"
        label={isAlreadySigned ? 'Original start date' : 'Start date'}
      />
      <ChipsField control={control} name="rentPeriod" label="Rent is paid" options={RENT_PERIOD_OPTIONS} />
      <MoneyField control={control} name="rentPence" label="Rent" />
      <DepositField control={control} nation={nation} isAlreadySigned={isAlreadySigned} />
      <DateField
        control={control}
        name="periodStartDate"
        label="First regular rent day"
        hint="Only if rent falls due on a different day from the start date."
        isOptional
      />
    </>
  );
}
