import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/common/Button';
import { TOOLS } from '../../../content/tools';
import { useTechniqueNavigation } from '../../../hooks/useTechniqueNavigation';
import type { Technique } from '../../../types/content';

/** Opens the form or the tool that goes with `technique`, while its guide continues. */
export function ToolLink({ technique: { tool, nextTool } }: { technique: Technique }) {
  const navigation = useNavigation();
  const { openTool } = useTechniqueNavigation();

  if (tool === 'diary') {
    return (
      <Button
        variant="text"
        icon={TOOLS.diary.icon}
        label="Write in your diary"
        onPress={() => navigation.navigate('DiaryEntry')}
      />
    );
  }
  if (nextTool) {
    const { icon, name } = TOOLS[nextTool];
    return (
      <Button
        variant="text"
        icon={icon}
        label={`Next: ${name}`}
        onPress={() => openTool(nextTool)}
      />
    );
  }
  return null;
}
