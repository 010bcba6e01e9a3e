import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { BottomBar } from '@/components/BottomBar';
import { useColors } from '@/components/theme';
import { useOverlayState } from './OverlayContext';

interface BackdropProps {
  onPress: () => void;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dims the window behind a sheet or dialog, and keeps the overlay footer above the keyboard. */
export function Backdrop({ onPress, contentStyle, children }: BackdropProps): ReactNode {
  const colors = useColors();
  const { Footer } = useOverlayState();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <View style={[styles.content, contentStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onPress()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
      {Footer && (
        <BottomBar>
          <Footer />
        </BottomBar>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center' },
});
