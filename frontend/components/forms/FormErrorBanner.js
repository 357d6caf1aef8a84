import { useFormState } from 'react-hook-form';

import { Callout } from '../ui';

/** Shows the form's submission error, or a prompt when fields, perhaps off screen, are invalid. */
export default function FormErrorBanner({ control }) {
  const { errors, submitCount } = useFormState({ control });
  const fieldErrors = Object.values(errors);
  // A lone field takes the focus, which scrolls its own error into view.
  const needsPrompt = fieldErrors.length > 1 || fieldErrors.some((error) => !error.ref?.focus);

  if (errors.root?.server) return <Callout tone="danger" message={errors.root.server.message} />;
  if (submitCount > 0 && needsPrompt) {
    return <Callout tone="danger" message="Check what’s marked in red." />;
  }
  return null;
}
