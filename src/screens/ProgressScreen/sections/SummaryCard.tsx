import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { useIsTextLarge } from '../../../components/common/useIsTextLarge';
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
import { selectDoneQuestCounts } from '../../../store/quests/historySelectors';
import { Statistic } from './Statistic';

/** From six digits on, the three figures fit a small phone only in smaller type. */
const MIN_COMPACT_XP = 100_000;

export function SummaryCard() {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { level, xpIntoLevel, xpForLevel } = useAppSelector(selectLevelProgress);
  const totalXp = useAppSelector(state => selectProfile(state).totalXp);
  const bestStreak = useAppSelector(state => selectProfile(state).bestStreak);
  const currentStreak = useAppSelector(selectCurrentStreak);
  const { byCategory } = useAppSelector(selectDoneQuestCounts);
  const isCompact = totalXp >= MIN_COMPACT_XP;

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
            {`${formatInteger(xpForLevel - xpIntoLevel)} XP to level\u00a0${level + 1}`}
          </AppText>
        </View>
      </View>
      <View style={[styles.statistics, isTextLarge && styles.stacked]}>
        <Statistic testID="total-xp" label="Total XP" value={totalXp} isCompact={isCompact} />
        <View style={styles.divider} />
        <Statistic
          testID="current-streak"
          label="Day streak"
          value={currentStreak}
          hasFlame
          isCompact={isCompact}
        />
        <View style={styles.divider} />
        <Statistic
          testID="best-streak"
          label="Best streak"
          value={bestStreak}
          isCompact={isCompact}
        />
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
  stacked: { flexDirection: 'column', gap: 10 },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.divider },
}));
