import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import type { StorageFailure } from '../store/persistence/createPersistence';
import { damageNoticeDismissed } from '../store/persistence/slice';
import { permissionBannerDismissed } from '../store/reminders/slice';
import { contentColumn } from '../theme/spacing';
import { Banner } from './common/Banner';

const FAILURE_MESSAGES: Record<StorageFailure, string> = {
  readFailed:
    'Some of your data couldn’t be read, so new changes may not be saved yet. Keep Fourleaf open while it tries again.',
  writeFailed:
    'Your latest changes aren’t saved yet. Your phone may be out of space. Keep Fourleaf open while it tries again.',
  newerVersion:
    'Some of your data is from a newer version of Fourleaf. Update the app to open it. Until then, new changes may not be saved.',
};
const DAMAGE_MESSAGE =
  'Some saved data was damaged and couldn’t be opened. It has been set aside on this phone, and the rest is safe.';
const PERMISSION_MESSAGE =
  'Notifications are turned off for Fourleaf. Allow them in your phone’s settings, then turn the reminder on.';

/** Shows the most urgent app-wide problem on the focused screen. */
export function StatusBanners() {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const isFocused = useIsFocused();
  const { failure, isDamageNoticeVisible } = useAppSelector(state => state.storageStatus);
  const { isPermissionBannerVisible } = useAppSelector(state => state.reminders);

  function renderBanner() {
    if (failure) {
      return <Banner message={FAILURE_MESSAGES[failure]} />;
    }
    if (isDamageNoticeVisible) {
      return (
        <Banner message={DAMAGE_MESSAGE} onDismiss={() => dispatch(damageNoticeDismissed())} />
      );
    }
    if (isPermissionBannerVisible) {
      return (
        <Banner
          message={PERMISSION_MESSAGE}
          action={{ label: 'Open phone settings', onPress: () => links.openSystemSettings() }}
          onDismiss={() => dispatch(permissionBannerDismissed())}
        />
      );
    }
    return null;
  }

  return isFocused ? <View style={contentColumn}>{renderBanner()}</View> : null;
}
