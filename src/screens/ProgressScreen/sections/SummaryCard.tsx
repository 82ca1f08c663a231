import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { TreeDisc } from '../../../components/tree/TreeDisc';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useAppSelector } from '../../../hooks/store';
import { formatInteger } from '../../../rules/formatting';
import { getTreeStage } from '../../../rules/levels';
import {
  selectCurrentStreak,
  selectLevelProgress,
  selectProfile,
} from '../../../store/profile/selectors';
import { selectDoneQuestCounts } from '../../../store/quests/selectors';
import { Statistic } from './Statistic';

export function SummaryCard() {
  const styles = useStyles();
  const { level, xpIntoLevel, xpForLevel } = useAppSelector(selectLevelProgress);
  const totalXp = useAppSelector(state => selectProfile(state).totalXp);
  const bestStreak = useAppSelector(state => selectProfile(state).bestStreak);
  const currentStreak = useAppSelector(selectCurrentStreak);
  const { byCategory } = useAppSelector(selectDoneQuestCounts);

  return (
    <Card>
      <View style={styles.level}>
        <TreeDisc size={76} level={level} questCounts={byCategory} />
        <View style={styles.details}>
          <View style={styles.titles}>
            <AppText role="heading" variant="figure">{`Level ${level}`}</AppText>
            <AppText variant="small" color="secondaryText">
              {getTreeStage(level).name}
            </AppText>
          </View>
          <ProgressBar
            accessibilityLabel={`Progress to level ${level + 1}`}
            progress={xpIntoLevel / xpForLevel}
          />
          <AppText variant="small" color="secondaryText">
            {`${formatInteger(xpForLevel - xpIntoLevel)} XP to level ${level + 1}`}
          </AppText>
        </View>
      </View>
      <View style={styles.statistics}>
        <Statistic testID="total-xp" label="Total XP" value={totalXp} />
        <View style={styles.divider} />
        <Statistic testID="current-streak" label="Day streak" value={currentStreak} hasFlame />
        <View style={styles.divider} />
        <Statistic testID="best-streak" label="Best streak" value={bestStreak} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  level: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  details: { flex: 1, gap: 6 },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  statistics: {
    flexDirection: 'row',
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  divider: { width: 1, backgroundColor: colors.divider },
}));
