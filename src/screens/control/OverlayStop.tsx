import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { RoundIcon } from '@/components/RoundIcon';
import { StopButton } from './StopButton';
import { UnconfirmedStopBanner } from './UnconfirmedStopBanner';

/** Stop and its outcome, shown beneath a sheet or dialog that hides the control bar. */
export function OverlayStop(): ReactNode {
  return (
    <>
      <UnconfirmedStopBanner />
      <Row gap="md">
        <RoundIcon name="flash" />
        <AppText variant="label" style={styles.status}>
          A machine is under load
        </AppText>
        <StopButton style={styles.stop} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
  // No wider than the control bar's Stop beneath it, so that repeated taps can never reach Arm.
  stop: { width: '14.5%' },
});
