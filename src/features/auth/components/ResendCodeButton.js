import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';

// The server sends no second code within this interval.
const RESEND_INTERVAL_SEC = 30;

/** Renders `children` once the interval has elapsed since it mounted. */
function ResendCountdown({ children }) {
  const [startTime] = useState(Date.now);
  const [now, setNow] = useState(startTime);
  const remainingSec = RESEND_INTERVAL_SEC - Math.floor((now - startTime) / 1000);
  const isWaiting = remainingSec > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isWaiting]);

  if (!isWaiting) {
    return children;
  }
  return (
    <Text color="textSecondary" align="center" style={styles.countdown}>
      You can ask for a new code in {remainingSec} s
    </Text>
  );
}

/** `sendMutation` is the mutation that `onPress` starts. */
export function ResendCodeButton({ sendMutation, onPress }) {
  const button = (
    <Button
      variant="link"
      label="Send a new code"
      isLoading={sendMutation.isPending}
      onPress={onPress}
    />
  );
  return (
    <>
      <ErrorText message={getErrorMessage(sendMutation.error)} />
      {sendMutation.isSuccess ? <ResendCountdown>{button}</ResendCountdown> : button}
    </>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: spacing.gutter } });
