import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { PanicButton } from '../../../components/PanicButton';
import { contentColumn, SCREEN_PADDING } from '../../../theme/spacing';
import { MAX_FIXED_FONT_SCALE } from '../../../theme/typography';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack(): void;
}

export function StepHeader({ stepIndex, stepCount, onBack }: StepHeaderProps) {
  const stepNumber = stepIndex + 1;
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {stepIndex > 0 && (
          <IconButton
            testID="back"
            icon="arrow-left"
            accessibilityLabel="Back"
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <AppText
          variant="label"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.stepLabel}
        >
          {`${stepNumber} of ${stepCount}`}
        </AppText>
        <PanicButton />
      </View>
      <ProgressBar accessibilityLabel="Set-up" progress={stepNumber / stepCount} height={4} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    gap: 14,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 12,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  backButton: { marginLeft: -10 },
  stepLabel: { flexGrow: 1 },
});
