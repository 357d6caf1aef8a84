import { useContactLinks } from '../../hooks/useContactLinks';
import { Button } from '../ui';

/** Opens the dialler. The title shows `phone`, so that it can be dialled from another device too. */
export default function CallButton({ phone, ...buttonProps }) {
  const { callNumber } = useContactLinks();

  return (
    <Button
      title={`Call ${phone}`}
      icon="call"
      variant="secondary"
      onPress={() => callNumber(phone)}
      {...buttonProps}
    />
  );
}
