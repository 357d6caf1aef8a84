import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../../styles/theme';
import { AppText, Badge, Button, Row } from '../ui';

const RESEND_DELAY_SECONDS = 30;

/** A link that a countdown replaces after mounting and after each `onResend`. */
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

  if (!isWaiting) return <Button variant="link" isCompact title="Send a new code" onPress={resendCode} />;

  return (
    <Row justify="center" style={styles.countdown}>
      <AppText>Nothing yet? Send a new code in</AppText>
      <Badge icon="time-outline" tone="success" label={`0:${String(remainingSeconds).padStart(2, '0')}`} />
    </Row>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget },
});
