import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { CATEGORY_LABELS } from '../../../content/categories';
import { useTheme } from '../../../contexts/ThemeContext';
import { formatCount, formatInteger } from '../../../rules/formatting';
import { getBranchFullness } from '../../../rules/levels';
import { CATEGORIES, type CategoryCounts } from '../../../types/category';

/** With less room than this at normal text size, the list wraps below the tree. */
const MIN_WIDTH = 140;

export function BranchCounts({ questCounts }: { questCounts: CategoryCounts }) {
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.list, { flexBasis: MIN_WIDTH * fontScale }]}>
      {CATEGORIES.map(category => {
        const { label, icon } = CATEGORY_LABELS[category];
        return (
          <View key={category} style={styles.branch}>
            <View aria-hidden style={styles.labels}>
              <Icon name={icon} size={16} tone={category} />
              <AppText variant="small" weight="semiBold" tone={category} style={styles.name}>
                {label}
              </AppText>
              <AppText variant="small" weight="bold">
                {formatInteger(questCounts[category])}
              </AppText>
            </View>
            <ProgressBar
              accessibilityLabel={`${label} branch: ${formatCount(questCounts[category], 'quest')}`}
              progress={getBranchFullness(questCounts, category)}
              height={4}
              fillColor={tones[category].fill}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexShrink: 1, gap: 12 },
  branch: { gap: 4 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flex: 1 },
});
