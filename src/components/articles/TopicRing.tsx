import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TOPIC_DETAILS } from '../../content/topics';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { ARTICLE_STATUSES, type ArticleCounts } from '../../rules/articleProgress';
import type { Topic } from '../../types/content';
import { createArcPath } from '../circleGeometry';
import { IconTile } from '../common/IconTile';
import { useStatusPaints } from './useStatusPaints';

export const RING_SIZE = 84;

const DASH_CIRCLE = { center: RING_SIZE / 2, radius: 35.5 };
/** The part of each article's sector that stays empty at either end of its dash. */
const GAP_FRACTION = 0.21;

function createDashesPath(firstIndex: number, dashCount: number, sectorCount: number): string {
  return Array.from({ length: dashCount }, (_, offset) => {
    const start = (firstIndex + offset + GAP_FRACTION) / sectorCount;
    const end = (firstIndex + offset + 1 - GAP_FRACTION) / sectorCount;
    return createArcPath(DASH_CIRCLE, start, end);
  }).join('');
}

/** The icon of `topic` inside a ring with one dash per article. Decorative. */
export function TopicRing({ topic, counts }: { topic: Topic; counts: ArticleCounts }) {
  const styles = useStyles();
  const { icon, tone } = TOPIC_DETAILS[topic];
  const paints = useStatusPaints(tone);
  const firstIndexes = { read: 0, unread: counts.read, locked: counts.open };
  return (
    <View aria-hidden style={styles.disc}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        {ARTICLE_STATUSES.filter(status => counts[status] > 0).map(status => (
          <Path
            key={status}
            d={createDashesPath(firstIndexes[status], counts[status], counts.total)}
            fill="none"
            stroke={paints[status].color}
            strokeOpacity={paints[status].opacity}
            strokeWidth={4.5}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <IconTile icon={icon} tone={tone} size={54} shape="circle" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  disc: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING_SIZE / 2,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
