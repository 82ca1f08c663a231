import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { TouchableCard } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { TOOLS } from '../../../content/tools';
import { useTechniqueNavigation } from '../../../hooks/useTechniqueNavigation';

const SHORTCUTS = [
  { tool: 'diary', tone: 'emotional' },
  { tool: 'pomodoro', tone: 'physical' },
  { tool: 'matrix', tone: 'mental' },
  { tool: 'kanban', tone: 'spiritual' },
] as const;

/** Fits four shortcuts in a row at the default text size. With less room they form two pairs. */
const MIN_SINGLE_ROW_WIDTH = 320;

export function ToolShortcuts() {
  const { openTool } = useTechniqueNavigation();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width < MIN_SINGLE_ROW_WIDTH * fontScale ? '40%' : '20%';
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ tool, tone }) => (
        <TouchableCard
          key={tool}
          testID={`open-${tool}`}
          accessibilityLabel={`Open ${TOOLS[tool].name}`}
          onPress={() => openTool(tool)}
          style={[styles.shortcut, { flexBasis }]}
        >
          <IconTile icon={TOOLS[tool].icon} tone={tone} size={42} shape="circle" />
          <AppText variant="caption" weight="semiBold">
            {TOOLS[tool].shortName}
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
