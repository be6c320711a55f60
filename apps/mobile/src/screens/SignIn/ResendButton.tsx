import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Text, useToast } from '../../components';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme';
import { FailureBanner } from '../shared/FailureBanner';

/** Gives the email time to arrive: the server sends only a few codes an hour to one address. */
const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  onResent: () => void;
}

/** Shows a countdown instead for `RESEND_DELAY_SECONDS` after it mounts. */
export function ResendButton({ email, onResent }: ResendButtonProps): ReactNode {
  const { t } = useLingui();
  const { account } = useStores();
  const showToast = useToast();
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);

  const resendCode = useRequest(async (signal) => {
    const result = await account.requestCode(email, signal);
    if (result.ok) {
      showToast(t`A new code is on its way.`);
      onResent();
    }
    return result;
  });

  if (remainingSeconds > 0) {
    return (
      <Text
        color="textSecondary"
        align="center"
        isTabular
        style={styles.countdown}
      >{t`Send a new code in ${remainingSeconds} s`}</Text>
    );
  }
  return (
    <>
      {resendCode.failure && <FailureBanner failure={resendCode.failure} />}
      <Button
        variant="text"
        label={t`Send a new code`}
        isLoading={resendCode.isPending}
        onPress={resendCode.run}
      />
    </>
  );
}

/** Reads the clock at each tick, because timers pause while the user is in their mail app. */
function useCountdown(durationSeconds: number): number {
  const { clock } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const startMs = clock.getTime();
    const intervalId = setInterval(() => {
      const elapsedSeconds = Math.round((clock.getTime() - startMs) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, 1000);
    return (): void => clearInterval(intervalId);
  }, [clock, durationSeconds]);

  return remainingSeconds;
}

const styles = StyleSheet.create({ countdown: { paddingVertical: SPACING.md } });
