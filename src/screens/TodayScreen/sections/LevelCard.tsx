import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { GradientFill } from '../../../components/common/GradientFill';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { useIsTextLarge } from '../../../components/common/useIsTextLarge';
import { useTheme } from '../../../contexts/ThemeContext';
import { useAppSelector } from '../../../hooks/store';
import { formatInteger } from '../../../rules/formatting';
import { getTreeStage } from '../../../rules/levels';
import { selectLevelProgress } from '../../../store/profile/selectors';
import { radii } from '../../../theme/spacing';
import { sceneryColors } from '../../../theme/treeColors';
import { TreeScene } from './TreeScene';
import { WeekStrip } from './WeekStrip';

export function LevelCard() {
  const { colorScheme, gradients } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { level, xpIntoLevel, xpForLevel } = useAppSelector(selectLevelProgress);

  return (
    <Card style={styles.card}>
      <View style={styles.hero}>
        <GradientFill colors={gradients.levelCard} />
        <TreeScene level={level} />
        <View style={[styles.figures, isTextLarge && styles.figuresAboveTree]}>
          <AppText variant="label" color="onGradient">
            {getTreeStage(level).name}
          </AppText>
          <AppText testID="level" variant="display" color="onGradient" maxFontSizeMultiplier={1.3}>
            {`Level ${level}`}
          </AppText>
          <View style={styles.xpBar}>
            <ProgressBar
              accessibilityLabel={`Progress to level ${level + 1}`}
              progress={xpIntoLevel / xpForLevel}
              fillGradient={gradients.xpBar}
              trackColor={sceneryColors[colorScheme].xpTrack}
            />
          </View>
          <AppText testID="level-xp" variant="small" color="onGradient">
            <AppText variant="small" weight="bold" color="onGradient">
              {formatInteger(xpIntoLevel)}
            </AppText>
            {` / ${formatInteger(xpForLevel)} XP to level\u00a0${level + 1}`}
          </AppText>
        </View>
      </View>
      <WeekStrip />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radii.sheet, overflow: 'hidden' },
  hero: { minHeight: 160, justifyContent: 'center' },
  figures: { width: '50%', paddingLeft: 18, paddingTop: 16, paddingBottom: 24 },
  figuresAboveTree: { width: '100%', paddingRight: 10, paddingBottom: 140 },
  xpBar: { marginTop: 10, marginBottom: 8, marginRight: 8 },
});
