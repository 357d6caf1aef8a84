import { useEffect } from 'react';

import { audienceSchema, toAudienceBody } from '../../utils/repairSchemas';
import { FormSheet, OptionCardsField, useZodForm } from '../forms';
import { AppText } from '../ui';

/** Calls `onShare(body)` with the chosen one of `options`. A single option is preselected. */
export default function ShareWithTenantsSheet({ options, message, onShare, ...sheetProps }) {
  const defaultAudience = options.length === 1 ? options[0].value : null;
  const form = useZodForm(audienceSchema, { audience: defaultAudience });
  const { control, reset } = form;

  // `options` may load after the form is created.
  useEffect(() => reset({ audience: defaultAudience }), [reset, defaultAudience]);

  return (
    <FormSheet
      title="Share with tenants"
      {...sheetProps}
      form={form}
      submitLabel="Share"
      onSubmit={({ audience }) => onShare(toAudienceBody(audience))}
    >
      <AppText>{message} This can’t be undone.</AppText>
      <OptionCardsField control={control} name="audience" label="Which tenants" options={options} />
    </FormSheet>
  );
}
