import { useWatch } from 'react-hook-form';

import { formatRent, parsePence } from '../../utils/money';
import { formatRentDifference } from '../../utils/rentNotices';
import { MoneyField } from '../forms';
import { KeyValueRow, RowGroup } from '../ui';

/** A money field, followed by the current rent and the difference as it is typed. */
export default function NewRentField({ control, name, tenancy: { rentPence, rentPeriod } }) {
  const newPence = parsePence(useWatch({ control, name }));

  return (
    <>
      <MoneyField
        control={control}
        name={name}
        label="New rent"
        suffix={rentPeriod === 'weekly' ? 'a week' : 'a month'}
        isLast
      />
      <RowGroup>
        <KeyValueRow label="Current rent" value={formatRent(rentPence, rentPeriod)} />
        {newPence !== null && (
          <KeyValueRow
            label="Change"
            value={formatRentDifference(rentPence, newPence)}
            tone={newPence > rentPence ? 'info' : 'neutral'}
          />
        )}
      </RowGroup>
    </>
  );
}
