import { TextField } from '../forms';

export default function ApplicantFields({ control }) {
  return (
    <>
      <TextField control={control} name="applicantName" label="Applicant’s full name" kind="words" />
      <TextField control={control} name="applicantEmail" label="Applicant’s email" kind="email" />
    </>
  );
}
