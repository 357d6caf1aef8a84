import { TextField } from '../forms';
import PropertyField from '../properties/PropertyField';

/** The property is asked for only if `subject` names neither a property nor a tenancy. */
export default function ApplicantFields({ control, subject }) {
  return (
    <>
      <TextField control={control} name="applicantName" label="Applicant’s full name" kind="words" />
      <TextField control={control} name="applicantEmail" label="Applicant’s email" kind="email" />
      {!subject?.propertyId && !subject?.tenancyId && (
        <PropertyField
          control={control}
          hint="The reference then appears on their tenancy there."
          isOptional
        />
      )}
    </>
  );
}
