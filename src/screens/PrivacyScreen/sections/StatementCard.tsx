import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { useIsTextLarge } from '../../../components/common/useIsTextLarge';
import { CARD_GAP } from '../../../theme/spacing';
import type { PrivacyStatement } from '../statements';

export function StatementCard({ icon, title, text }: PrivacyStatement) {
  const isTextLarge = useIsTextLarge();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isTextLarge && <IconTile icon={icon} size={36} shape="circle" />}
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="largeBody" weight="regular">
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, marginBottom: CARD_GAP },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
