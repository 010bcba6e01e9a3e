import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { useColors } from '@/components/theme';
import { Wordmark } from '@/components/Wordmark';
import { SIZES, SPACING } from '@/constants/layout';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of the screens before sign-in: one centred column on the brand's gradient. */
export function AuthLayout({ title, subtitle, children }: AuthLayoutProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + SPACING.xxl;
  return (
    <LinearGradient colors={[colors.surface, colors.primaryTint]} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <Column gap="lg" style={styles.column}>
            <Wordmark />
            <Column gap="xs" style={styles.heading}>
              <AppText role="heading" variant="display">
                {title}
              </AppText>
              <AppText color="secondaryText">{subtitle}</AppText>
            </Column>
            {children}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  column: { width: '100%', maxWidth: SIZES.maxDialogWidth },
  heading: { marginTop: SPACING.xxl, marginBottom: SPACING.xs },
});
