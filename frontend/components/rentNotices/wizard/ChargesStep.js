import { useWatch } from 'react-hook-form';

import { CHARGE_LABELS } from '../../../utils/rentNoticeForm';
import { MoneyField, SwitchField } from '../../forms';
import { AppText, Card, Heading, Row, Stack } from '../../ui';

export default function ChargesStep({ form: { control }, tenancy }) {
  const hasCharges = useWatch({ control, name: 'hasCharges' });
  const periodName = tenancy.rentPeriod === 'weekly' ? 'week' : 'month';

  return (
    <>
      <Heading
        title="Does the rent include bills?"
        message="Leave out anything the tenants pay to someone else, or to you on top of the rent."
      />
      <SwitchField
        control={control}
        name="hasCharges"
        label="The rent includes bills or charges"
        description="If not, the notice says ‘nil’ for each."
      />
      {hasCharges && (
        <AppText>{`Enter the amounts for each ${periodName}. A blank box means ‘nil’.`}</AppText>
      )}
      {hasCharges &&
        Object.entries(CHARGE_LABELS).map(([type, label]) => (
          <Card key={type} title={label}>
            <Row gap="md" align="flex-start">
              <Stack flex={1}>
                <MoneyField
                  control={control}
                  name={`charges.${type}.existing`}
                  label="Now"
                  aria-label={`${label} now`}
                />
              </Stack>
              <Stack flex={1}>
                <MoneyField
                  control={control}
                  name={`charges.${type}.proposed`}
                  label="Proposed"
                  aria-label={`${label} proposed`}
                />
              </Stack>
            </Row>
          </Card>
        ))}
    </>
  );
}
