import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { celebrationEnded } from '../store/feedback/slice';
import { selectDoneQuestCounts } from '../store/quests/historySelectors';
import { radii } from '../theme/spacing';
import { MAX_FIXED_FONT_SCALE } from '../theme/typography';
import { getCelebrationTexts } from './celebrationTexts';
import { AppText } from './common/AppText';
import { GradientFill } from './common/GradientFill';
import { useTheme } from '../contexts/ThemeContext';
import { TreeDisc } from './tree/TreeDisc';

const CELEBRATION_DURATION_MS = 2600;
const MAX_TREE_SIZE = 150;
/** The tree's fraction of the window height at a font scale of 1. A toast must fit above it. */
const TREE_HEIGHT_RATIO = 0.18;

/** Shows a new level briefly. Touches pass through it, and the reward's toast announces it. */
export function LevelCelebration({ level }: { level: number }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { gradients } = useTheme();
  const { byCategory } = useAppSelector(selectDoneQuestCounts);
  const { height, fontScale } = useWindowDimensions();
  const treeSize = Math.min(MAX_TREE_SIZE, Math.round((height * TREE_HEIGHT_RATIO) / fontScale));
  const { title, message } = getCelebrationTexts(level);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(celebrationEnded()), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch]);

  return (
    <View testID="level-celebration" style={styles.area}>
      <Animated.View entering={ZoomIn} style={styles.card}>
        <GradientFill colors={gradients.signature} />
        <TreeDisc size={treeSize} level={level} questCounts={byCategory} />
        <AppText
          variant="figure"
          color="onGradient"
          align="center"
          style={styles.title}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText color="onGradient" align="center" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  card: {
    alignItems: 'center',
    paddingHorizontal: 28,
    paddingVertical: 20,
    borderRadius: radii.dialog,
    overflow: 'hidden',
    boxShadow: shadows.floating,
  },
  title: { marginTop: 12 },
}));
