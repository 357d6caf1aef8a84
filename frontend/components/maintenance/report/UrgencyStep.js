import { URGENCY_OPTIONS } from '../../../utils/repairs';
import { OptionCardsField } from '../../forms';
import { Heading } from '../../ui';

export default function UrgencyStep({ control }) {
  return (
    <>
      <Heading title="How urgent is it?" message="An emergency alerts the landlord and any agent at once." />
      <OptionCardsField control={control} name="urgency" options={URGENCY_OPTIONS} />
    </>
  );
}
