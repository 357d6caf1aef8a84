import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../services/errorMessages';

/**
 * A react-hook-form form validated by `schema`, with `createSubmitHandler(submitValues)` for a button's
 * `onPress`. An API error thrown by `submitValues` is shown beside the field that its `details.field`
 * names, or else in the form's `FormErrorBanner`.
 */
export default function useZodForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  function showApiError(error) {
    const fieldName = error.details.field;
    const isFormField = Boolean(fieldName) && form.getValues(fieldName) !== undefined;
    const message = getErrorMessage(error);
    form.setError(isFormField ? fieldName : 'root.server', { message }, { shouldFocus: true });
  }

  function createSubmitHandler(submitValues) {
    return () =>
      form.handleSubmit(async (values) => {
        try {
          await submitValues(values);
        } catch (error) {
          if (!error.details) throw error;
          showApiError(error);
        }
      })();
  }

  return { ...form, createSubmitHandler };
}
