import { get } from 'react-hook-form';

import { getErrorMessage } from './errorMessages';

const INVALID_FIELD_MESSAGE = 'This doesn’t look right. Check it and try again.';

/** Return the dotted path of each leaf: `{tenants: {0: {email: [...]}}}` gives `tenants.0.email`. */
function getFieldPaths(fields) {
  return Object.entries(fields).flatMap(([name, value]) =>
    Array.isArray(value) ? [name] : getFieldPaths(value).map((path) => `${name}.${path}`),
  );
}

function getMessagesByPath(error) {
  if (error.details?.field) return [[error.details.field, getErrorMessage(error)]];
  return getFieldPaths(error.details?.fields ?? {}).map((path) => [path, INVALID_FIELD_MESSAGE]);
}

/**
 * Show `error` in the react-hook-form `form`: beside each field that it names, otherwise as
 * `errors.root.server`. `fieldNames` maps a server field path or an error code to a form field.
 */
export function setServerErrors(form, error, fieldNames = {}) {
  const messagesByPath = fieldNames[error.code]
    ? [[error.code, getErrorMessage(error)]]
    : getMessagesByPath(error);
  const fieldErrors = messagesByPath
    .map(([path, message]) => ({ name: fieldNames[path] ?? path, message }))
    .filter(({ name }) => get(form.getValues(), name) !== undefined);

  fieldErrors.forEach(({ name, message }, index) =>
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  if (fieldErrors.length === 0 || fieldErrors.length < messagesByPath.length) {
    form.setError('root.server', { type: 'server', message: getErrorMessage(error) });
  }
}
