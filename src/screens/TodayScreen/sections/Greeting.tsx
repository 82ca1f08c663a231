import { format } from 'date-fns/format';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { SettingsButton } from '../../../components/SettingsButton';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useAppSelector } from '../../../hooks/store';
import { parseLocalDate } from '../../../rules/dates';
import { formatCount } from '../../../rules/formatting';
import { selectCurrentStreak, selectToday } from '../../../store/profile/selectors';
import { useGreeting } from '../hooks/useGreeting';

export function Greeting() {
  const styles = useStyles();
  const greeting = useGreeting();
  const today = useAppSelector(selectToday);
  const streakText = formatCount(useAppSelector(selectCurrentStreak), 'day');

  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText variant="small" color="secondaryText">
          {format(parseLocalDate(today), 'EEEE, d MMMM')}
        </AppText>
        <AppText role="heading" variant="largeTitle">
          {greeting}
        </AppText>
      </View>
      <View style={styles.actions}>
        <View accessible role="img" aria-label={`Streak: ${streakText}`} style={styles.streak}>
          <Icon name="fire" color="flame" />
          <AppText testID="streak" variant="label" weight="bold" tone="warning">
            {streakText}
          </AppText>
        </View>
        <SettingsButton testID="settings" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4, marginTop: -8 },
  titles: { flexGrow: 1, flexShrink: 1, paddingLeft: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  streak: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 8,
    paddingRight: 12,
    borderRadius: 20,
    backgroundColor: tones.warning.tint,
  },
}));
