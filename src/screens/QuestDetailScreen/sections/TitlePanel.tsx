import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { LargeTitle } from '../../../components/common/LargeTitle';
import { Tag } from '../../../components/common/Tag';
import { CATEGORY_LABELS } from '../../../content/categories';
import { useTheme } from '../../../contexts/ThemeContext';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { radii } from '../../../theme/spacing';
import type { QuestTemplate } from '../../../types/content';

export function TitlePanel({ template }: { template: QuestTemplate }) {
  const styles = useStyles();
  const { category, title, why, minutes, xp } = template;
  const backgroundColor = useTheme().tones[category].tint;
  const tagProps = { tone: category, style: styles.tag };
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View style={styles.tags}>
        <Tag {...CATEGORY_LABELS[category]} {...tagProps} />
        <Tag label={`${minutes} min`} icon="clock-outline" {...tagProps} />
        <Tag label={`+${xp} XP`} {...tagProps} />
      </View>
      <LargeTitle>{title}</LargeTitle>
      <AppText>{why}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: 6, padding: 18, borderRadius: radii.sheet },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 8 },
  tag: { backgroundColor: colors.card },
}));
