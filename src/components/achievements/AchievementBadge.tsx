import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { AchievementStatus } from '../../rules/achievements';
import { BADGE_RIM_COLOR, badgeColors } from '../../theme/badgeColors';
import { GradientFill } from '../common/GradientFill';
import { Icon } from '../common/Icon';

const SIZE = 56;
const CENTER = SIZE / 2;
const RING_WIDTH = 3;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function EarnedBadge({ icon, rule }: AchievementStatus) {
  const styles = useStyles();
  const colors = badgeColors[rule.metric];
  return (
    <View style={[styles.disc, styles.earned]}>
      <GradientFill colors={colors.gradient} />
      <View style={styles.rim} />
      <MaterialDesignIcons aria-hidden name={icon} size={28} color={colors.icon} />
    </View>
  );
}

function LockedBadge({ icon, progress }: AchievementStatus) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.disc}>
      {progress > 0 && (
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={RING_RADIUS}
            fill="none"
            stroke={colors.accent}
            strokeWidth={RING_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </Svg>
      )}
      <Icon name={icon} size={26} color="outline" />
      <View style={styles.lock}>
        <Icon name="lock" size={14} />
      </View>
    </View>
  );
}

/** Decorative: a coloured disc once earned, otherwise a locked one inside a progress ring. */
export function AchievementBadge({ status }: { status: AchievementStatus }) {
  return status.earnedAt === null ? <LockedBadge {...status} /> : <EarnedBadge {...status} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CENTER,
    backgroundColor: colors.sunken,
  },
  earned: { overflow: 'hidden' },
  rim: {
    position: 'absolute',
    inset: 3.5,
    borderRadius: CENTER,
    borderWidth: 1.5,
    borderColor: BADGE_RIM_COLOR,
  },
  lock: { position: 'absolute', right: -6, bottom: -2 },
}));
