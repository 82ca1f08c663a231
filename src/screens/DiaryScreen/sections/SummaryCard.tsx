import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { GradientFill } from '../../../components/common/GradientFill';
import { useTheme } from '../../../contexts/ThemeContext';
import { useAppSelector } from '../../../hooks/store';
import { describeIntensityChange } from '../../../rules/diarySummary';
import { formatInteger } from '../../../rules/formatting';
import { selectDiarySummary } from '../../../store/diary/selectors';
import { radii } from '../../../theme/spacing';

function Figure({ value, label }: { value: number; label: string }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="figure" color="onGradient">
        {formatInteger(value)}
      </AppText>
      <AppText variant="small" color="onGradient">
        {label}
      </AppText>
    </View>
  );
}

export const SummaryCard = memo(function SummaryCardContent() {
  const { gradients } = useTheme();
  const { entryCount, before, after, recurringTrap } = useAppSelector(selectDiarySummary);

  return (
    <View testID="diary-summary" style={styles.card}>
      <GradientFill colors={gradients.levelCard} />
      <View style={styles.figures}>
        <Figure value={entryCount} label={entryCount === 1 ? 'Entry' : 'Entries'} />
        <Figure value={before} label="Average before" />
        <Figure value={after} label="Average after" />
      </View>
      <AppText variant="label" weight="medium" color="onGradient">
        {describeIntensityChange(before, after)}
        {recurringTrap && ` The trap you spot most is “${recurringTrap.label.toLowerCase()}”.`}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, borderRadius: radii.sheet, overflow: 'hidden' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  figure: { flexGrow: 1 },
});
