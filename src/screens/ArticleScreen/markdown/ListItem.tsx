import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { BodyText } from './BodyText';

export function ListItem({ marker, children }: PropsWithChildren<{ marker: string }>) {
  return (
    <View accessible role="listitem" style={styles.item}>
      <BodyText weight="bold" color="accentText" align="center" style={styles.marker}>
        {marker}
      </BodyText>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 8 },
  marker: { minWidth: 18 },
  content: { flex: 1, gap: 10 },
});
