import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/common/RowGroup';
import { SegmentedControl, type Segment } from '../../../components/common/SegmentedControl';
import type { Settings } from '../../../types/profile';
import type { SettingsGroupProps } from '../hooks/useSettings';

const SEGMENTS: Segment<Settings['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceGroup({ settings, onChange }: SettingsGroupProps) {
  return (
    <RowGroup label="Appearance">
      <View style={styles.control}>
        <SegmentedControl
          accessibilityLabel="Appearance"
          segments={SEGMENTS}
          value={settings.appearance}
          onChange={appearance => onChange({ appearance })}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  control: { padding: 14 },
});
