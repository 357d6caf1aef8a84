import { useEffect, useState } from 'react';

import { Button } from '../ui';

const RESEND_DELAY_SECONDS = 30;

/** A link that is disabled for a countdown after mounting and after each `onResend`. */
export default function ResendButton({ onResend }) {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const intervalId = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), 1000);
    return () => clearInterval(intervalId);
  }, [isWaiting]);

  async function resendCode() {
    await onResend();
    setRemainingSeconds(RESEND_DELAY_SECONDS);
  }

  return (
    <Button
      variant="link"
      isCompact
      title={isWaiting ? `Send a new code in ${remainingSeconds}s` : 'Send a new code'}
      isDisabled={isWaiting}
      onPress={resendCode}
    />
  );
}
