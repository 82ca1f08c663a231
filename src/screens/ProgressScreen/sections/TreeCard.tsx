import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { TreeDisc } from '../../../components/tree/TreeDisc';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useAppSelector } from '../../../hooks/store';
import { formatInteger } from '../../../rules/formatting';
import { getNextTreeStage, getTreeStage, TREE_STAGES } from '../../../rules/levels';
import { selectLevelProgress, selectProfile } from '../../../store/profile/selectors';
import { selectDoneQuestCounts } from '../../../store/quests/historySelectors';
import { radii } from '../../../theme/spacing';
import { BranchCounts } from './BranchCounts';
import { SectionCard } from './SectionCard';

export function TreeCard() {
  const styles = useStyles();
  const { level } = useAppSelector(selectLevelProgress);
  const { byCategory } = useAppSelector(selectDoneQuestCounts);
  const nextStage = getNextTreeStage(useAppSelector(state => selectProfile(state).totalXp));
  const stageNumber = TREE_STAGES.indexOf(getTreeStage(level)) + 1;

  return (
    <SectionCard title="Your tree" count={`Stage ${stageNumber} of ${TREE_STAGES.length}`}>
      <View testID="tree-branches" style={styles.branches}>
        <TreeDisc size={148} level={level} questCounts={byCategory} />
        <BranchCounts questCounts={byCategory} />
      </View>
      <AppText variant="small" color="secondaryText">
        Each quest you finish fills out its own branch.
      </AppText>
      <View accessible testID="next-stage" style={styles.nextStage}>
        {nextStage && <TreeDisc size={52} level={nextStage.firstLevel} questCounts={byCategory} />}
        <View style={styles.texts}>
          <AppText variant="label">
            {nextStage ? `Next stage: ${nextStage.name}` : 'Fully grown'}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {nextStage
              ? `Level ${nextStage.firstLevel} · ${formatInteger(nextStage.remainingXp)} XP to go`
              : 'Your levels keep rising, and your tree stays green.'}
          </AppText>
        </View>
      </View>
    </SectionCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  branches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
  },
  nextStage: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: radii.block,
    backgroundColor: colors.sunken,
  },
  texts: { flex: 1 },
}));
