import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { useAppDispatch } from '../hooks/store';
import { DEFAULT_REMINDER_TIME } from '../rules/reminders';
import { requestReminderPermission } from '../store/reminders/thunks';
import { fonts } from '../theme/typography';
import type { Settings } from '../types/profile';
import { ListRow } from './common/ListRow';
import { RowGroup } from './common/RowGroup';
import { SwitchRow } from './common/SwitchRow';

interface ReminderGroupProps {
  label?: string;
  settings: Pick<Settings, 'reminderEnabled' | 'reminderTime'>;
  onChange(changes: Partial<Settings>): void;
}

/** The reminder switch and time. The switch turns on only if permission is granted. */
export function ReminderGroup({ label, settings, onChange }: ReminderGroupProps) {
  const dispatch = useAppDispatch();
  const { TimePicker } = useServices();
  const { colorScheme, colors } = useTheme();
  const reminderTime = settings.reminderTime ?? DEFAULT_REMINDER_TIME;

  async function setReminderEnabled(isRequested: boolean) {
    const isGranted = isRequested && (await dispatch(requestReminderPermission()));
    onChange(isGranted ? { reminderEnabled: true, reminderTime } : { reminderEnabled: false });
  }

  return (
    <RowGroup label={label}>
      <SwitchRow
        testID="reminder-switch"
        icon="bell-outline"
        title="Daily reminder"
        subtitle="Skipped once your quests are done"
        value={settings.reminderEnabled}
        onChange={setReminderEnabled}
      />
      {settings.reminderEnabled && (
        <ListRow icon="clock-outline" title="Time">
          <TimePicker
            accessibilityLabel="Reminder time"
            value={reminderTime}
            onChange={time => onChange({ reminderTime: time })}
            colorScheme={colorScheme}
            accentColor={colors.accentText}
            fontFamily={fonts.bold}
          />
        </ListRow>
      )}
    </RowGroup>
  );
}
