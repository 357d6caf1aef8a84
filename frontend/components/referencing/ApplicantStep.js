import { RENT_PERIOD_OPTIONS } from '../../utils/tenancySchemas';
import { CheckboxField, ChipsField, MoneyField, StepperField } from '../forms';
import { Callout, Heading } from '../ui';
import ApplicantFields from './ApplicantFields';

const MAX_SHARER_COUNT = 20;

export default function ApplicantStep({ control, subject, needsRent }) {
  return (
    <>
      <Heading title="Who is applying?" message="The provider uses these details to contact them." />
      <ApplicantFields control={control} subject={subject} />
      {needsRent && (
        <>
          <MoneyField control={control} name="rentPence" label="Total rent" isLast />
          <ChipsField
            control={control}
            name="rentPeriod"
            label="Rent is paid"
            options={RENT_PERIOD_OPTIONS}
          />
          <StepperField
            control={control}
            name="sharerCount"
            label="People sharing it"
            description="Each is assessed on an equal share"
            icon="people-outline"
            min={1}
            max={MAX_SHARER_COUNT}
          />
        </>
      )}
      <CheckboxField
        control={control}
        name="hasApplicantConsent"
        label="The applicant has agreed to these checks"
        description="They know that their details go to a referencing provider."
      />
      <Callout
        tone="info"
        message="You pay for the reference. By law, it can’t be charged to the applicant."
      />
    </>
  );
}
