import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../services/errorMessages';

/** Whether `value` belongs to one field, as opposed to a group of fields or to none. */
function isLeafValue(value) {
  return value === null || !['object', 'undefined'].includes(typeof value);
}

/**
 * A react-hook-form form validated by `schema`, with `createSubmitHandler(submitValues)` for a button's
 * `onPress`. An API error thrown by `submitValues` is shown beside the field that its `details`
 * name, or else in the form's `FormErrorBanner`.
 */
export default function useZodForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  function showApiError(error) {
    const { field, fields = {} } = error.details;
    const fieldNames = (field ? [field] : Object.keys(fields)).filter((name) =>
      isLeafValue(form.getValues(name)),
    );
    const message = getErrorMessage(error);
    if (fieldNames.length === 0) form.setError('root.server', { message });
    fieldNames.forEach((name) => form.setError(name, { message }, { shouldFocus: true }));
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
