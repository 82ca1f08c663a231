import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { QuestCountControl } from '../../../components/QuestCountControl';
import type { SettingsGroupProps } from '../hooks/useSettings';
import { FocusRow } from './FocusRow';

export function QuestsGroup({ settings, onChange }: SettingsGroupProps) {
  return (
    <RowGroup
      label="Quests"
      footnote="A new count or focus applies from the next day. Today’s quests stay as they are."
    >
      <View>
        <ListRow icon="format-list-checks" title="Quests a day" />
        <View style={styles.control}>
          <QuestCountControl
            value={settings.dailyQuestCount}
            onChange={dailyQuestCount => onChange({ dailyQuestCount })}
          />
        </View>
      </View>
      <FocusRow value={settings.focus} onChange={focus => onChange({ focus })} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: 14, paddingBottom: 14 },
});
