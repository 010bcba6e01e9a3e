import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { type Option, SegmentedControl } from '@/components/forms/SegmentedControl';
import type { IconName } from '@/components/Icon';
import { RoundIcon } from '@/components/RoundIcon';
import { SPACING } from '@/constants/layout';
import { usePreferences } from '@/hooks/usePreferences';
import type { Preferences } from '@/services/PreferencesService';
import { useUpdatePreferences } from './useUpdatePreferences';

const TITLE_WIDTH = 124;
const CONTROL_WIDTH = 190;

type ChoiceName = Exclude<keyof Preferences, 'speaksResults'>;

interface PreferenceChoiceProps<Name extends ChoiceName> {
  name: Name;
  title: string;
  icon: IconName;
  options: Option<Preferences[Name]>[];
}

/** A settings row whose choices move below its title when they do not fit beside it. */
export function PreferenceChoice<Name extends ChoiceName>({
  name,
  title,
  icon,
  options,
}: PreferenceChoiceProps<Name>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Row wrap gap="sm" style={styles.row}>
      <Row gap="md" style={[styles.title, { flexBasis: TITLE_WIDTH * fontScale }]}>
        <RoundIcon name={icon} />
        <AppText variant="label">{title}</AppText>
      </Row>
      <SegmentedControl
        label={title}
        options={options}
        value={preferences[name]}
        onChange={(value) => updatePreferences({ [name]: value })}
        style={[styles.control, { flexBasis: CONTROL_WIDTH * fontScale }]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  title: { flexGrow: 2, flexShrink: 1 },
  control: { flexGrow: 1, flexShrink: 1 },
});
