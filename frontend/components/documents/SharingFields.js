import { useController } from 'react-hook-form';

import { WHOLE_HOUSE } from '../../utils/documents';
import { formatTenancyDates } from '../../utils/tenancies';
import { formatList, joinDetails } from '../../utils/text';
import { FieldFrame, OptionCardsField, SwitchRow } from '../forms';
import { RowGroup } from '../ui';

const WHOLE_HOUSE_OPTION = {
  value: WHOLE_HOUSE,
  icon: 'home-outline',
  label: 'The whole house',
  description: 'Everyone living here now. Not anyone who moves in later.',
};

function getAudienceOptions(tenancies) {
  const options = tenancies.map((tenancy) => ({
    value: tenancy.id,
    icon: 'person-outline',
    label: formatList(tenancy.tenantNames),
    description: joinDetails(tenancy.roomName, formatTenancyDates(tenancy)),
  }));
  const activeCount = tenancies.filter(({ status }) => status === 'active').length;
  return activeCount > 1 ? [WHOLE_HOUSE_OPTION, ...options] : options;
}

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
