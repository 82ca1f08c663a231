import { Deferred } from '../../components/common/Deferred';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ReminderGroup } from '../../components/ReminderGroup';
import { useSettings } from './hooks/useSettings';
import { AboutGroup } from './sections/AboutGroup';
import { AppearanceGroup } from './sections/AppearanceGroup';
import { QuestsGroup } from './sections/QuestsGroup';
import { ResetGroup } from './sections/ResetGroup';
import { SoundGroup } from './sections/SoundGroup';

export function SettingsScreen() {
  const groupProps = useSettings();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ReminderGroup label="Reminder" {...groupProps} />
      <QuestsGroup {...groupProps} />
      <SoundGroup {...groupProps} />
      <AppearanceGroup {...groupProps} />
      <Deferred>
        <AboutGroup />
        <ResetGroup />
      </Deferred>
    </Screen>
  );
}
