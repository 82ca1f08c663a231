import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../types/content';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { useIsTextLarge } from './useIsTextLarge';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void; testID?: string };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.container, isTextLarge && styles.compact]}>
      {!isTextLarge && <IconTile icon={icon} size={96} shape="circle" />}
      <AppText role="heading" variant="title" weight="bold" align="center" style={styles.spaced}>
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
      {action && <Button variant="gradient" style={styles.spaced} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  compact: { padding: 8 },
  spaced: { marginTop: 12 },
});
