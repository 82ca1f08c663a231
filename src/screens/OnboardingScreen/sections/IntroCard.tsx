import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '../../../components/common/AppText';
import { LargeTitle } from '../../../components/common/LargeTitle';
import { Tag } from '../../../components/common/Tag';
import { TreeDisc } from '../../../components/tree/TreeDisc';
import { CATEGORY_LABELS } from '../../../content/categories';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { CATEGORIES } from '../../../types/category';

interface IntroPage {
  treeLevel: number;
  title: string;
  message: string;
  tags: ComponentProps<typeof Tag>[];
}

export const INTRO_PAGES: IntroPage[] = [
  {
    treeLevel: 1,
    title: 'Welcome to Fourleaf',
    message:
      'A few small quests each day, across four sides of life. None takes more than ten minutes, and one is enough.',
    tags: CATEGORIES.map(category => ({ ...CATEGORY_LABELS[category], tone: category })),
  },
  {
    treeLevel: 3,
    title: 'Help for hard moments',
    message:
      'Slow your breathing, untangle a thought or find your focus. Panic help is one tap away, even now.',
    tags: [
      { label: 'Guided techniques', icon: 'spa-outline' },
      { label: 'Thought diary', icon: 'notebook-outline' },
      { label: 'Focus tools', icon: 'timer-outline' },
    ],
  },
  {
    treeLevel: 12,
    title: 'Grow in private',
    message:
      'Each quest grows your tree and opens articles to read. Everything you do and write stays on this phone.',
    tags: [
      { label: 'No account', icon: 'account-off-outline' },
      { label: 'No tracking', icon: 'eye-off-outline' },
      { label: 'Works offline', icon: 'cloud-off-outline' },
    ],
  },
];

const BALANCED_COUNTS = { physical: 1, mental: 1, emotional: 1, spiritual: 1 };
const MIN_TREE_SIZE = 112;
const MAX_TREE_SIZE = 245;
/** Approximate height of everything else on screen. */
const SIBLING_HEIGHT = 470;

export function IntroCard({ page }: { page: IntroPage }) {
  const freeHeight = useWindowDimensions().height - SIBLING_HEIGHT;
  const treeSize = Math.min(MAX_TREE_SIZE, Math.max(MIN_TREE_SIZE, freeHeight));
  useAnnouncement(page.title);

  return (
    <Animated.View entering={FadeIn} style={styles.card}>
      <TreeDisc size={treeSize} level={page.treeLevel} questCounts={BALANCED_COUNTS} />
      <LargeTitle align="center" style={styles.title}>
        {page.title}
      </LargeTitle>
      <AppText variant="largeBody" color="secondaryText" align="center">
        {page.message}
      </AppText>
      <View style={styles.tags}>
        {page.tags.map(tag => (
          <Tag key={tag.label} {...tag} />
        ))}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 12,
  },
  title: { marginTop: 12 },
  tags: {
    maxWidth: 280,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    marginTop: 4,
  },
});
