import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { GuideTitle } from '../../../components/guide/GuideTitle';
import { useAppSelector } from '../../../hooks/store';
import { isCaptionMode } from '../../../rules/captions';
import { selectHasProfile } from '../../../store/profile/selectors';
import { MIN_TOUCH_TARGET } from '../../../theme/spacing';
import type { Technique } from '../../../types/content';
import type { AudioStatus } from '../../../types/guide';
import { VolumeControl } from './VolumeControl';

interface PlayerHeaderProps {
  technique: Technique;
  minutes: number;
  audioStatus: AudioStatus;
}

export function PlayerHeader({ technique, minutes, audioStatus }: PlayerHeaderProps) {
  const navigation = useNavigation();
  // The volume is stored in the Profile, which does not exist before onboarding.
  const hasVolumeControl = useAppSelector(selectHasProfile) && !isCaptionMode(audioStatus);
  return (
    <View style={styles.header}>
      <IconButton
        testID="back"
        variant="raised"
        icon="chevron-down"
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
      <GuideTitle title={technique.title} subtitle={`${technique.purpose} · ${minutes}\u00A0min`} />
      <View style={styles.action}>{hasVolumeControl && <VolumeControl />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14 },
  action: { width: MIN_TOUCH_TARGET },
});
