import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { BRAND_COLORS } from '@/constants/colors';
import { AppText } from './AppText';
import { Row } from './Flex';

export function Wordmark(): ReactNode {
  return (
    <Row accessible role="img" aria-label="Towline" gap="md">
      <Svg width={56} height={56} viewBox="0 0 56 56">
        <Rect width={56} height={56} rx={14} fill={BRAND_COLORS.violet} />
        <Path
          d="M12 43C17 26 26 18.5 40 17"
          fill="none"
          stroke={BRAND_COLORS.white}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={41} cy={17} r={6} fill={BRAND_COLORS.gold} />
      </Svg>
      <AppText allowFontScaling={false} weight="bold" style={styles.name}>
        <AppText allowFontScaling={false} weight="bold" color="speed" style={styles.name}>
          Tow
        </AppText>
        line
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 40, lineHeight: 50, letterSpacing: -1.2 },
});
