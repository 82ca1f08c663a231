import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getTreeStage } from '../rules/levels';
import { celebrationEnded } from '../store/feedback/slice';
import { selectDoneQuestCounts } from '../store/quests/historySelectors';
import { radii } from '../theme/spacing';
import { MAX_FIXED_FONT_SCALE } from '../theme/typography';
import { AppText } from './common/AppText';
import { GradientFill } from './common/GradientFill';
import { useTheme } from '../contexts/ThemeContext';
import { TreeDisc } from './tree/TreeDisc';

const CELEBRATION_DURATION_MS = 2600;

function CelebrationCard({ level }: { level: number }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { gradients } = useTheme();
  const { byCategory } = useAppSelector(selectDoneQuestCounts);
  const stage = getTreeStage(level);
  const title = `You reached level ${level}`;
  const message = stage.firstLevel === level ? `New stage: ${stage.name}` : 'Your tree is growing';
  useAnnouncement(`${title}. ${message}`);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(celebrationEnded()), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch]);

  return (
    <View testID="level-celebration" style={styles.overlay}>
      <Animated.View entering={ZoomIn} style={styles.card}>
        <GradientFill colors={gradients.signature} />
        <TreeDisc size={150} level={level} questCounts={byCategory} />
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

/** Shows a new level briefly. Touches pass through it. */
export function LevelCelebration() {
  const level = useAppSelector(state => state.feedback.celebratedLevel);
  return level === null ? null : <CelebrationCard key={level} level={level} />;
}

const useStyles = createThemedStyles(({ shadows }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    pointerEvents: 'none',
  },
  card: {
    alignItems: 'center',
    padding: 28,
    borderRadius: radii.dialog,
    overflow: 'hidden',
    boxShadow: shadows.floating,
  },
  title: { marginTop: 16 },
}));
