import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { describePhase, PHASE_LABELS } from '../../rules/breathing';
import type { BreathPhase } from '../../types/content';
import { AppText } from '../common/AppText';

/** More pills than this fit a small phone only with two lines each. */
const MAX_SINGLE_LINE_COUNT = 3;

interface PhasePillsProps {
  pattern: BreathPhase[];
  /** Undefined after the last round, when the pills are hidden but keep their space. */
  activeIndex: number | undefined;
}

export function PhasePills({ pattern, activeIndex }: PhasePillsProps) {
  const styles = useStyles();
  const isHidden = activeIndex === undefined;
  const isStacked = pattern.length > MAX_SINGLE_LINE_COUNT;
  const label = pattern.map(phase => `${describePhase(phase)} ${phase.seconds} seconds`).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-hidden={isHidden}
      style={[styles.row, isHidden && styles.hidden]}
    >
      {pattern.map(({ phase, seconds, side }, index) => {
        const isActive = index === activeIndex;
        const color = isActive ? 'accentText' : 'secondaryText';
        return (
          <View
            key={index}
            style={[styles.pill, isStacked && styles.stacked, isActive && styles.active]}
          >
            <AppText variant="label" color={color}>
              {PHASE_LABELS[phase]}
            </AppText>
            <AppText variant={isStacked ? 'caption' : 'label'} weight="bold" color={color}>
              {side ? `${side} ${seconds} s` : `${seconds} s`}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 4 },
  hidden: { opacity: 0 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 4,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  stacked: { minWidth: 68, flexDirection: 'column', paddingHorizontal: 8, paddingVertical: 3 },
  active: { borderColor: tones.accent.fill, backgroundColor: tones.accent.tint },
}));
