import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import type { Licence } from '../../../types/licence';

/** One element per paragraph lets a screen reader step through. Focusable for keyboard scrolling. */
function LicenceText({ text }: { text: string }) {
  return (
    <View tabIndex={0} style={styles.text}>
      {text.split('\n\n').map((paragraph, index) => (
        <AppText key={index} variant="label" weight="regular">
          {paragraph}
        </AppText>
      ))}
    </View>
  );
}

export const LicenceRow = memo(function LicenceRowView({ name, spdxId, text }: Licence) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Card style={styles.card}>
      <ListRow title={name} subtitle={spdxId} onPress={() => setIsSheetVisible(true)}>
        <Icon name="chevron-right" />
      </ListRow>
      <Sheet
        title={name}
        closeLabel="Close"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <LicenceText text={text} />
      </Sheet>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: 8, padding: 0 },
  text: { gap: 12 },
});
