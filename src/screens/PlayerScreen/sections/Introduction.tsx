import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { GuideCircle } from '../../../components/guide/GuideCircle';
import { CARD_GAP } from '../../../theme/spacing';
import type { Guide } from '../../../types/guide';
import { Caution } from './Caution';

interface IntroductionProps {
  guide: Guide;
  minutes: number;
  onChangeMinutes(minutes: number): void;
}

/** What the user reads and chooses before Play. */
export function Introduction({ guide, minutes, onChangeMinutes }: IntroductionProps) {
  const { technique } = guide;
  const lengths = [technique.minutes, ...technique.longerMinutes];
  return (
    <View style={styles.column}>
      <GuideCircle guide={guide} status="idle" breath={null} />
      <AppText variant="largeBody" align="center">
        {technique.howTo}
      </AppText>
      {technique.tool === 'diary' && (
        <AppText variant="small" color="secondaryText" align="center">
          Play opens a diary entry, and the guide goes on while you write.
        </AppText>
      )}
      <Caution technique={technique} />
      {lengths.length > 1 && (
        <SegmentedControl
          accessibilityLabel="Length"
          segments={lengths.map(value => ({ value, label: `${value} min` }))}
          value={minutes}
          onChange={onChangeMinutes}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'space-evenly', gap: CARD_GAP, marginVertical: -12 },
});
