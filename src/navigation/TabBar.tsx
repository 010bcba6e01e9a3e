import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useColors } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { useAppServices } from '@/contexts/AppServicesContext';
import type { TabParamList } from '@/screens/routes';

const TAB_ICONS = {
  Athletes: 'people',
  Sessions: 'stopwatch',
  Exercises: 'barbell',
  Machines: 'bluetooth',
} as const satisfies Record<keyof TabParamList, IconName>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const { device } = useAppServices();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };

  function selectTab(name: string): void {
    device.playHaptic('selection');
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryText' : 'secondaryText';
        const icon = TAB_ICONS[name as keyof TabParamList];
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText variant="caption" weight="semibold" color={color} numberOfLines={1}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: { flex: 1, maxWidth: 250, minHeight: 58, alignItems: 'center', gap: 2 },
});
