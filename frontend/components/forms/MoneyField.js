import TextField from './TextField';

/** The form holds the typed text; `moneySchema` turns it into pence. */
export default function MoneyField(fieldProps) {
  return <TextField kind="decimal" prefix="£" placeholder="0.00" {...fieldProps} />;
}
