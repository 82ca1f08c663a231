import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { getTechnique } from '../content/techniques';
import type { Tool } from '../types/content';

const TOOL_ROUTES = {
  diary: 'Diary',
  pomodoro: 'Pomodoro',
  matrix: 'Matrix',
  kanban: 'Kanban',
} as const;

export function useTechniqueNavigation() {
  const navigation = useNavigation();

  return useMemo(() => {
    function openTool(tool: Tool): void {
      navigation.navigate(TOOL_ROUTES[tool]);
    }

    /** Opens the tool of a time-management technique that has one, and otherwise the Player. */
    function openTechnique(techniqueId: string): void {
      const { group, tool } = getTechnique(techniqueId);
      if (group === 'time' && tool) {
        openTool(tool);
      } else {
        navigation.navigate('Player', { techniqueId });
      }
    }

    return { openTool, openTechnique };
  }, [navigation]);
}
