import { useController, useWatch } from 'react-hook-form';

import useDebouncedValue from '../../hooks/useDebouncedValue';
import { useDepositCap } from '../../hooks/useTenancies';
import { formatPence, formatPenceInput, parsePence } from '../../utils/money';
import { MoneyField } from '../forms';
import { Callout } from '../ui';

/** The `depositPence` field, with the server's cap for the form's `rentPence` and `rentPeriod`. */
export default function DepositField({ control, nation, isAlreadySigned }) {
  const [rentText, rentPeriod] = useWatch({ control, name: ['rentPence', 'rentPeriod'] });
  const { field } = useController({ control, name: 'depositPence' });
  const rentPence = parsePence(useDebouncedValue(rentText));
  const capPence = useDepositCap({ nation, rentPence, rentPeriod, isAlreadySigned }).data?.capPence;

  return (
    <>
      <MoneyField
        control={control}
        name="depositPence"
        label="Deposit"
        hint="Enter 0 if there is no deposit."
        isLast
      />
      {capPence > 0 && (
        <DepositCapCallout
          capPence={capPence}
          depositPence={parsePence(field.value)}
          onUseCap={() => field.onChange(formatPenceInput(capPence))}
        />
      )}
    </>
  );
}

function DepositCapCallout({ capPence, depositPence, onUseCap }) {
  const isAboveCap = depositPence > capPence;
  const isWithinCap = depositPence !== null && !isAboveCap;
  const title = `Maximum deposit ${formatPence(capPence)}`;
  if (isWithinCap) return <Callout tone="success" icon="shield-checkmark-outline" title={title} />;

  return (
    <Callout
      tone={isAboveCap ? 'danger' : 'info'}
      title={title}
      message={isAboveCap ? `This deposit is ${formatPence(depositPence - capPence)} too high.` : null}
      action={{ title: 'Use the maximum', onPress: onUseCap }}
    />
  );
}
