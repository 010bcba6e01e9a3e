import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { useColors } from '@/components/theme';
import { ValueText } from '@/components/ValueText';
import { SIZES } from '@/constants/layout';
import type { ProfileFit } from '@/domain/entities';
import { FIELD_LIMITS } from '@/domain/fieldLimits';
import { getTrainingZoneLabel } from '@/domain/profiles/trainingZone';
import { calculateDecrementLoad } from '@/domain/training/load';
import { useUnits } from '@/hooks/useUnits';

const DECREMENT_STEP_PCT = 5;

interface PrescriptionCardProps {
  fit: ProfileFit | null;
  decrementPct: number;
  onChange: (decrementPct: number) => void;
}

export function PrescriptionCard({
  fit,
  decrementPct,
  onChange,
}: PrescriptionCardProps): ReactNode {
  const { load, speed } = useUnits();
  const colors = useColors();
  const { min, max } = FIELD_LIMITS.targetDecrementPct;

  if (!fit?.l0) {
    return (
      <Card title="Prescribed load" style={styles.emptyCard}>
        <AppText variant="detail" color="secondaryText">
          {fit
            ? 'Needs heavier runs that are slower than the lighter ones.'
            : 'Appears here once the runs give a profile.'}
        </AppText>
      </Card>
    );
  }

  return (
    <Card
      title="Prescribed load"
      accessory={<Badge tone="warning" label={getTrainingZoneLabel(decrementPct)} />}
      style={styles.card}
    >
      <Row accessible wrap align="baseline" justify="space-between">
        <ValueText
          value={load.formatNumber(calculateDecrementLoad(fit.l0, decrementPct))}
          unit={load.symbol}
          variant="prescription"
          unitVariant="subheading"
        />
        <AppText isNumeric variant="detail" color="secondaryText">
          to run {speed.formatValue(fit.v0 * (1 - decrementPct / 100))}
        </AppText>
      </Row>
      <Column>
        <Row justify="space-between">
          <AppText variant="detail" color="secondaryText">
            Speed decrement
          </AppText>
          <AppText isNumeric variant="detail" weight="bold">
            {decrementPct}%
          </AppText>
        </Row>
        <Slider
          tapToSeek
          accessibilityLabel="Speed decrement"
          accessibilityValue={{ min, max, now: decrementPct, text: `${decrementPct}%` }}
          minimumValue={min}
          maximumValue={max}
          step={DECREMENT_STEP_PCT}
          value={decrementPct}
          onValueChange={onChange}
          minimumTrackTintColor={colors.speed}
          maximumTrackTintColor={colors.primaryTint}
          thumbTintColor={colors.speed}
          thumbSize={28}
          style={styles.slider}
        />
        <Row aria-hidden justify="space-between">
          {[min, max].map((limitPct) => (
            <AppText key={limitPct} variant="caption" color="secondaryText">
              {limitPct}%
            </AppText>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 0 },
  slider: { height: SIZES.touchTarget },
});
