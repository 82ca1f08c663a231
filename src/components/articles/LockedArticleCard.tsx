import { memo } from 'react';
import { View } from 'react-native';
import { TOPIC_DETAILS } from '../../content/topics';
import { useTheme } from '../../contexts/ThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { ArticleEntry } from '../../rules/articleProgress';
import { formatRequirement } from '../../rules/unlocks';
import { radii } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ProgressBar } from '../common/ProgressBar';
import { useIsTextLarge } from '../common/useIsTextLarge';

/** Shows the requirement of a locked article and the progress towards it. */
export const LockedArticleCard = memo((entry: ArticleEntry) => {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { id, title, topic, unlockRule } = entry.article;
  const { fill } = useTheme().tones[TOPIC_DETAILS[topic].tone];
  const requirementText = `Opens at ${formatRequirement(unlockRule)}`;
  const progressText = `${entry.doneQuestCount} of ${unlockRule.count}`;
  return (
    <View
      accessible
      testID={`article-${id}`}
      role="group"
      aria-label={`${title}, locked. ${requirementText}, ${progressText} done`}
      style={styles.card}
    >
      {!isTextLarge && <IconTile icon="lock-outline" tone="neutral" size={38} />}
      <View style={styles.texts}>
        <AppText variant="rowTitle" color="secondaryText">
          {title}
        </AppText>
        <View style={styles.requirement}>
          <AppText variant="small" color="secondaryText" style={styles.requirementText}>
            {requirementText}
          </AppText>
          <AppText variant="small" weight="semiBold" color="secondaryText">
            {progressText}
          </AppText>
        </View>
        <View aria-hidden>
          <ProgressBar
            accessibilityLabel={progressText}
            progress={entry.doneQuestCount / unlockRule.count}
            height={4}
            fillColor={fill}
          />
        </View>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    gap: 12,
    padding: 13,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.divider,
  },
  texts: { flex: 1, gap: 5 },
  requirement: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  requirementText: { flexGrow: 1, flexShrink: 1 },
}));
