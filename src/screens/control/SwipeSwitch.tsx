import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 20;
const SWITCH_DISTANCE = 48;

interface Choice {
  ids: string[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

/** Selects the id that is `offset` away from `selectedId`; the list is circular. */
export function selectAdjacentId({ ids, selectedId, onSelect }: Choice, offset: 1 | -1): void {
  const index = ids.findIndex((id) => id === selectedId);
  const adjacentId = ids.at((index + offset) % ids.length);
  if (adjacentId !== undefined) onSelect(adjacentId);
}

interface SwipeSwitchProps extends Choice, Pick<ViewProps, 'style' | 'onLayout' | 'children'> {
  testID: string;
}

/** Selects the next of `ids` on a swipe to the left, and the previous on a swipe to the right. */
export function SwipeSwitch({
  testID,
  style,
  onLayout,
  children,
  ...choice
}: SwipeSwitchProps): ReactNode {
  const swipe = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < SWITCH_DISTANCE) return;
      selectAdjacentId(choice, translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={style} onLayout={onLayout}>
        {children}
      </View>
    </GestureDetector>
  );
}
