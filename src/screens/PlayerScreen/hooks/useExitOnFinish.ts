import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTechniqueNavigation } from '../../../hooks/useTechniqueNavigation';
import type { Tool } from '../../../types/content';

/** Closes the Player when its guide finishes, and continues to `nextTool` if there is one. */
export function useExitOnFinish(isFinished: boolean, nextTool: Tool | null): void {
  const navigation = useNavigation();
  const { openTool } = useTechniqueNavigation();

  useEffect(() => {
    if (!isFinished) {
      return undefined;
    }
    if (!navigation.isFocused()) {
      // A form or a tool above the Player stays open until the user leaves it.
      return navigation.addListener('focus', () => navigation.goBack());
    }
    navigation.goBack();
    if (nextTool) {
      openTool(nextTool);
    }
    return undefined;
  }, [isFinished, nextTool, navigation, openTool]);
}
