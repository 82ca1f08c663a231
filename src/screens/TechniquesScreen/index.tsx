import { useDeferredValue, useState } from 'react';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { TECHNIQUE_GROUPS } from '../../content/techniqueGroups';
import { TECHNIQUES } from '../../content/techniques';
import type { TechniqueGroup } from '../../types/content';
import { GroupCard } from './sections/GroupCard';
import { GroupChips } from './sections/GroupChips';
import { ToolShortcuts } from './sections/ToolShortcuts';

/** Enough to fill a phone's screen. The other groups mount in a background render. */
const INITIAL_GROUP_COUNT = 2;
const SUMMARY = `${TECHNIQUES.length} guides for calm, clarity and focus`;

export function TechniquesScreen() {
  const [selectedGroup, setSelectedGroup] = useState<TechniqueGroup | null>(null);
  const groupCount = useDeferredValue(TECHNIQUE_GROUPS.length, INITIAL_GROUP_COUNT);
  const groups = TECHNIQUE_GROUPS.filter(
    ({ id }) => selectedGroup === null || id === selectedGroup,
  );

  return (
    <Screen hasHeaderBand header={<TabHeader icon="spa" title="Techniques" summary={SUMMARY} />}>
      <ToolShortcuts />
      <GroupChips selectedGroup={selectedGroup} onSelect={setSelectedGroup} />
      {groups.slice(0, groupCount).map(({ id, label }) => (
        <GroupCard key={id} group={id} label={label} />
      ))}
    </Screen>
  );
}
