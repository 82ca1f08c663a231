import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useAppSelector } from '../../../hooks/store';
import { selectQuestSet } from '../../../store/quests/selectors';
import { QuestCard } from './QuestCard';
import { SwapControl } from './SwapControl';

export function QuestList() {
  const questSet = useAppSelector(selectQuestSet);
  const { fontScale } = useWindowDimensions();
  const doneCount = questSet.filter(({ quest }) => quest.status === 'done').length;
  return (
    <View style={styles.list}>
      <View style={[styles.header, fontScale <= 1 && styles.singleLineHeader]}>
        <SectionHeader title="Today’s quests" count={`${doneCount} of ${questSet.length}`}>
          <SwapControl />
        </SectionHeader>
      </View>
      {questSet.map(({ quest, template }) => (
        <QuestCard key={quest.id} quest={quest} template={template} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  header: { paddingLeft: 2 },
  singleLineHeader: { marginVertical: -6 },
});
