import { StyleSheet, View } from 'react-native';
import { AppSlider } from '../../../components/common/AppSlider';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useServices } from '../../../contexts/ServicesContext';
import type { SettingsGroupProps } from '../hooks/useSettings';

const VOLUME_STEP_PERCENT = 5;

export function SoundGroup({ settings, onChange }: SettingsGroupProps) {
  const hasRecordings = Object.keys(useServices().audioSources).length > 0;
  const volumePercent = Math.round(settings.volume * 100);

  return (
    <RowGroup label="Sound and touch">
      <View>
        <ListRow icon={volumePercent === 0 ? 'volume-off' : 'volume-high'} title="Voice volume">
          <AppText variant="label" color="secondaryText">{`${volumePercent}%`}</AppText>
        </ListRow>
        <View style={styles.volume}>
          {/* Saved on each step, because a screen reader's adjustment never ends a slide. */}
          <AppSlider
            testID="voice-volume"
            accessibilityLabel="Voice volume"
            step={VOLUME_STEP_PERCENT}
            value={volumePercent}
            onValueChange={percent => onChange({ volume: Math.round(percent) / 100 })}
          />
          {!hasRecordings && (
            <AppText variant="small" color="secondaryText" style={styles.notice}>
              This version has no voice recordings, so guides run as captions.
            </AppText>
          )}
        </View>
      </View>
      <SwitchRow
        testID="vibration-switch"
        icon="vibrate"
        title="Vibration"
        value={settings.vibrationEnabled}
        onChange={vibrationEnabled => onChange({ vibrationEnabled })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  volume: { marginTop: -8, paddingHorizontal: 14, paddingBottom: 4 },
  notice: { paddingBottom: 10 },
});
