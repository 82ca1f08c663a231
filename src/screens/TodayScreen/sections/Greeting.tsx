import { format } from 'date-fns/format';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { useIsTextLarge } from '../../../components/common/useIsTextLarge';
import { SettingsButton } from '../../../components/SettingsButton';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useAppSelector } from '../../../hooks/store';
import { parseLocalDate } from '../../../rules/dates';
import { formatCount } from '../../../rules/formatting';
import { selectCurrentStreak, selectToday } from '../../../store/profile/selectors';
import { useGreeting } from '../hooks/useGreeting';

/** In a narrower window the full-size greeting does not fit beside the streak. */
const MIN_REGULAR_WIDTH = 375;

export function Greeting() {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width < MIN_REGULAR_WIDTH * fontScale;
  const greeting = useGreeting();
  const today = useAppSelector(selectToday);
  const streakText = formatCount(useAppSelector(selectCurrentStreak), 'day');

  return (
    <View style={[styles.header, !isTextLarge && styles.row]}>
      <View style={styles.titles}>
        <AppText variant="small" color="secondaryText">
          {format(parseLocalDate(today), 'EEEE, d\u00a0MMMM')}
        </AppText>
        <AppText role="heading" variant={isCompact ? 'title' : 'largeTitle'} weight="bold">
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
  header: { gap: 4, marginTop: -4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flexGrow: 1, flexShrink: 1, paddingLeft: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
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
