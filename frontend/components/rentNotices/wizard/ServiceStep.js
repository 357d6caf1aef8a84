import { useWatch } from 'react-hook-form';

import { SERVICE_METHODS } from '../../../utils/rentNotices';
import { SERVICE_VIOLATION_MESSAGES } from '../../../utils/rentNoticeViolations';
import { DateField, OptionCardsField, SwitchField, TextField, TextListField } from '../../forms';
import { AppText, Heading, Section } from '../../ui';

const MAX_JOINT_LANDLORD_COUNT = 5;
const DESCRIPTIONS = {
  email: 'We email the PDF to each tenant today, and record the time.',
  handDelivery: 'You print it, and hand it to each tenant or leave it at the home.',
  post: 'You print it and send it by registered post.',
};

function toOption({ method, violations }) {
  const { label, icon } = SERVICE_METHODS[method];
  const description = SERVICE_VIOLATION_MESSAGES[violations[0]] ?? DESCRIPTIONS[method];
  return { value: method, label, icon, description, isDisabled: violations.length > 0 };
}

export default function ServiceStep({ form: { control }, defaults, problems }) {
  const serviceMethod = useWatch({ control, name: 'serviceMethod' });

  return (
    <>
      <Heading
        title="How will you serve it?"
        message="Showing a notice in the app doesn’t count as serving it."
      />
      <OptionCardsField
        control={control}
        name="serviceMethod"
        label="Method"
        options={defaults.serviceOptions.map(toOption)}
      />
      {serviceMethod !== 'email' && (
        <DateField
          key={serviceMethod}
          control={control}
          name={`servedDates.${serviceMethod}`}
          label="Tenants receive it on"
          hint="The two months run from this date."
        />
      )}
      {problems}
      {defaults.erasedParties.length > 0 && (
        <Section title="Legal names">
          <AppText>These details were erased on request. The notice must still give the real name.</AppText>
          {defaults.erasedParties.map(({ contactId, pseudonym }, index) => (
            <TextField
              key={contactId}
              control={control}
              name={`legalNames.${index}.name`}
              label={`Legal name of ${pseudonym}`}
              kind="words"
              isLast
            />
          ))}
        </Section>
      )}
      <TextListField
        control={control}
        name="jointLandlordNames"
        title="Landlord"
        description="If the home has joint landlords, the notice must name them all."
        itemName="Joint landlord"
        kind="name"
        maxCount={MAX_JOINT_LANDLORD_COUNT}
      />
      <SwitchField
        control={control}
        name="includesLandlordContactDetails"
        label="Show the landlord’s phone and email"
        description="The tenants and the tribunal may then serve documents at that email address."
      />
    </>
  );
}
