import { useWatch } from 'react-hook-form';

import { useNetwork } from '../../../contexts/NetworkContext';
import { formatDate } from '../../../utils/dates';
import { formatPence, parsePence } from '../../../utils/money';
import { getCharges } from '../../../utils/rentNoticeForm';
import { SERVICE_METHODS } from '../../../utils/rentNotices';
import { formatList } from '../../../utils/text';
import { SignatureField, TextField } from '../../forms';
import { AppText, Button } from '../../ui';
import RentComparisonCard from '../RentComparisonCard';

export default function SignatureStep({ form: { control }, tenancy, assessmentQuery, problems, onPreview }) {
  const { isOnline } = useNetwork();
  const values = useWatch({ control });
  const chargesPence = getCharges(values).reduce((total, { proposedPence }) => total + proposedPence, 0);
  const servedDate = assessmentQuery.data?.servedDate ?? values.servedDates[values.serviceMethod];
  const tenantNames = tenancy.tenants.map(
    ({ id, name }) => values.legalNames.find(({ contactId }) => contactId === id)?.name ?? name,
  );

  return (
    <>
      {problems}
      <RentComparisonCard
        title="Proposed rent"
        previousPence={tenancy.rentPence}
        newPence={parsePence(values.proposedRent)}
        rentPeriod={tenancy.rentPeriod}
        rows={[
          { label: 'Starts', value: formatDate(values.effectiveDate) },
          { label: 'Bills included', value: chargesPence ? formatPence(chargesPence) : 'None' },
          { label: 'To', value: formatList(tenantNames) },
          { label: `Served ${SERVICE_METHODS[values.serviceMethod].phrase}`, value: formatDate(servedDate) },
        ]}
      >
        <Button
          title="Preview the PDF"
          icon="document-text-outline"
          variant="tinted"
          isDisabled={!isOnline || Boolean(problems)}
          onPress={onPreview}
        />
      </RentComparisonCard>
      <TextField control={control} name="typedName" label="Your full name" kind="name" isLast />
      <SignatureField control={control} />
      <AppText variant="caption">
        You sign as the landlord or their agent, and for any joint landlords. A served notice can be
        withdrawn, but not edited.
      </AppText>
    </>
  );
}
