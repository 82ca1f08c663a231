import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { MIN_TOUCH_TARGET } from '../../../theme/spacing';

interface SectionCardProps extends PropsWithChildren {
  title: string;
  count?: string;
  /** Shown at the right of the title. */
  control?: ReactNode;
}

/** A titled card whose title sits at the same height with or without a `control`. */
export function SectionCard({ title, count, control, children }: SectionCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <SectionHeader title={title} count={count}>
          {control}
        </SectionHeader>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
  header: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', marginBottom: -8 },
});
