import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { settingsChanged } from '../../../store/events';
import { selectSettings } from '../../../store/profile/selectors';
import type { Settings } from '../../../types/profile';

export interface SettingsGroupProps {
  settings: Settings;
  onChange(changes: Partial<Settings>): void;
}

export function useSettings(): SettingsGroupProps {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return { settings, onChange: changes => dispatch(settingsChanged(changes)) };
}
