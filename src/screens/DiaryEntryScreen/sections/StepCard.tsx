import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { StepNumber } from '../../../components/common/StepNumber';

interface StepCardProps extends PropsWithChildren {
  stepNumber: number;
  title: string;
}

export function StepCard({ stepNumber, title, children }: StepCardProps) {
  return (
    <Card>
      <View style={styles.header}>
        <StepNumber value={stepNumber} />
        <AppText role="heading" variant="heading" color="accentText" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
