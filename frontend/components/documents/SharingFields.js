import { useController } from 'react-hook-form';

import { getAudienceOptions } from '../../utils/documents';
import { FieldFrame, OptionCardsField, SwitchRow } from '../forms';
import { RowGroup } from '../ui';

/** A switch per role. `document` is null for a new one; `openTenancies` are those that have not ended. */
export default function SharingFields({ control, document, otherManager, openTenancies }) {
  const { field: managerField } = useController({ control, name: 'isSharedWithManager' });
  const { field: tenantsField } = useController({ control, name: 'isSharedWithTenants' });
  const sharedCount = document?.tenancyIds.length ?? 0;
  const hasFormerTenants = document?.tenancyIds.some(
    (id) => !openTenancies.some((tenancy) => tenancy.id === id),
  );
  const canShareWithTenants = openTenancies.length > 0 || sharedCount > 0;

  return (
    <>
      <FieldFrame
        label="Share with"
        hint={hasFormerTenants && 'Former tenants keep their copy unless you switch Tenants off.'}
      >
        <RowGroup>
          {otherManager && (document?.isOwned ?? true) && (
            <SwitchRow
              icon="briefcase-outline"
              label={`The ${otherManager.name}`}
              value={managerField.value}
              onChange={managerField.onChange}
            />
          )}
          <SwitchRow
            icon="people-outline"
            label="Tenants"
            description={canShareWithTenants ? undefined : 'This home has no tenancy yet.'}
            isDisabled={!canShareWithTenants}
            value={tenantsField.value}
            onChange={tenantsField.onChange}
          />
        </RowGroup>
      </FieldFrame>
      {tenantsField.value && openTenancies.length > 0 && (
        <OptionCardsField
          control={control}
          name="audience"
          label="Which tenants"
          options={getAudienceOptions(openTenancies)}
        />
      )}
    </>
  );
}
