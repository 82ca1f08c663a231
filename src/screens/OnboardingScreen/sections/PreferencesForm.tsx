import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { LargeTitle } from '../../../components/common/LargeTitle';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { QuestCountControl } from '../../../components/QuestCountControl';
import { ReminderGroup } from '../../../components/ReminderGroup';
import { CATEGORY_LABELS } from '../../../content/categories';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { FOCUS_OPTIONS, type Settings } from '../../../types/profile';

const TITLE = 'Set your pace';

interface PreferencesFormProps {
  settings: Settings;
  onChange(changes: Partial<Settings>): void;
}

export function PreferencesForm({ settings, onChange }: PreferencesFormProps) {
  useAnnouncement(TITLE);
  return (
    <>
      <View style={styles.titles}>
        <LargeTitle>{TITLE}</LargeTitle>
        <AppText color="secondaryText">You can change any of this later in Settings.</AppText>
      </View>
      <Card>
        <SectionHeader title="Quests a day" />
        <QuestCountControl
          value={settings.dailyQuestCount}
          onChange={dailyQuestCount => onChange({ dailyQuestCount })}
        />
      </Card>
      <Card style={styles.focusCard}>
        <SectionHeader title="Your focus" />
        <AppText variant="small" color="secondaryText">
          A focus comes first every day. Balanced gives each side an equal turn.
        </AppText>
        <View role="radiogroup" aria-label="Your focus" style={styles.chips}>
          {FOCUS_OPTIONS.map(focus => (
            <Chip
              key={focus}
              role="radio"
              tone={focus === 'balanced' ? 'accent' : focus}
              isSelected={settings.focus === focus}
              onPress={() => onChange({ focus })}
              {...CATEGORY_LABELS[focus]}
            />
          ))}
        </View>
      </Card>
      <ReminderGroup settings={settings} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 4, marginVertical: 8 },
  focusCard: { gap: 4, paddingBottom: 10 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
