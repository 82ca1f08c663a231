import { StyleSheet, View } from 'react-native';
import { Tag } from '../../../components/common/Tag';
import { listThinkingTraps } from '../../../content/thinkingTraps';

export function ThinkingTrapTags({ trapIds }: { trapIds: string[] }) {
  const traps = listThinkingTraps(trapIds);
  if (traps.length === 0) {
    return null;
  }
  return (
    <View style={styles.tags}>
      {traps.map(trap => (
        <Tag key={trap.id} label={trap.label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
