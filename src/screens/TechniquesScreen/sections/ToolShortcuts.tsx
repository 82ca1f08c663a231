import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { TouchableCard } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { useTechniqueNavigation } from '../../../hooks/useTechniqueNavigation';

const SHORTCUTS = [
  {
    tool: 'diary',
    label: 'Diary',
    name: 'Thought diary',
    icon: 'notebook-edit-outline',
    tone: 'emotional',
  },
  {
    tool: 'pomodoro',
    label: 'Pomodoro',
    name: 'Pomodoro timer',
    icon: 'timer-outline',
    tone: 'physical',
  },
  {
    tool: 'matrix',
    label: 'Matrix',
    name: 'Eisenhower matrix',
    icon: 'view-grid-outline',
    tone: 'mental',
  },
  {
    tool: 'kanban',
    label: 'Kanban',
    name: 'Kanban board',
    icon: 'view-column-outline',
    tone: 'spiritual',
  },
] as const;

/** Fits the longest label at the default text size. */
const MIN_SHORTCUT_WIDTH = 64;

export function ToolShortcuts() {
  const { openTool } = useTechniqueNavigation();
  const flexBasis = MIN_SHORTCUT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ tool, label, name, icon, tone }) => (
        <TouchableCard
          key={tool}
          testID={`open-${tool}`}
          accessibilityLabel={`Open ${name}`}
          onPress={() => openTool(tool)}
          style={[styles.shortcut, { flexBasis }]}
        >
          <IconTile icon={icon} tone={tone} size={42} shape="circle" />
          <AppText variant="caption" weight="semiBold">
            {label}
          </AppText>
        </TouchableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 12,
  },
});
