import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { setServerErrors } from '../../services/formErrors';

/**
 * A react-hook-form form validated by `schema`, with `createSubmitHandler(submitValues)` for a button's
 * `onPress`. An API error thrown by `submitValues` is shown beside the field that its `details`
 * name, or else in the form's `FormErrorBanner`; `serverFieldNames` is passed to `setServerErrors`.
 */
export default function useZodForm(schema, defaultValues, serverFieldNames) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  function createSubmitHandler(submitValues) {
    return () =>
      form.handleSubmit(async (values) => {
        try {
          await submitValues(values);
        } catch (error) {
          if (!error.details) throw error;
          setServerErrors(form, error, serverFieldNames);
        }
      })();
  }

  return { ...form, createSubmitHandler, resetToLatestDefaults: () => form.reset(defaultValues) };
}
