import { useFormState } from 'react-hook-form';

import { Callout } from '../ui';

/** Shows the form's submission error, or a prompt when fields, perhaps off screen, are invalid. */
export default function FormErrorBanner({ control }) {
  const { errors, submitCount } = useFormState({ control });
  const invalidFieldCount = Object.keys(errors).length;

  if (errors.root?.server) return <Callout tone="danger" message={errors.root.server.message} />;
  if (submitCount > 0 && invalidFieldCount > 1) {
    return <Callout tone="danger" message="Check the fields marked in red." />;
  }
  return null;
}
