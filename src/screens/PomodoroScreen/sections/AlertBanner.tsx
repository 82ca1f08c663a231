import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { selectAlertStatus } from '../../../store/pomodoro/selectors';
import { alertRetried } from '../../../store/pomodoro/slice';
import { SCREEN_PADDING } from '../../../theme/spacing';

const MESSAGES = {
  denied:
    'The timer is running, but it can’t alert you when it ends, because notifications are turned off for Fourleaf.',
  inexact: 'The alert may arrive a few minutes late. Allow alarms for Fourleaf to get it on time.',
  failed: 'The timer is running, but its alert couldn’t be set.',
};

export function AlertBanner() {
  const dispatch = useAppDispatch();
  const { links, timerAlert } = useServices();
  const status = useAppSelector(selectAlertStatus);
  if (status === null || status === 'exact') {
    return null;
  }

  const actions = {
    denied: { label: 'Open phone settings', onPress: () => links.openSystemSettings() },
    inexact: { label: 'Allow alarms', onPress: () => timerAlert.openAlarmSettings() },
    failed: { label: 'Try again', onPress: () => dispatch(alertRetried()) },
  };
  return (
    <View style={styles.container}>
      <Banner message={MESSAGES[status]} action={actions[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the side margins of `Banner`, because the screen content is already padded.
  container: { marginHorizontal: -SCREEN_PADDING },
});
