import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { StepNumber } from '../../../components/common/StepNumber';

export function StepsCard({ steps }: { steps: string[] }) {
  return (
    <Card>
      <SectionHeader title="Steps" />
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <StepNumber value={index + 1} />
          <AppText variant="largeBody" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
