import { format } from 'date-fns/format';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useAppSelector } from '../../../hooks/store';
import { parseLocalDate } from '../../../rules/dates';
import { selectWeekActivity } from '../../../store/quests/selectors';
import type { LocalDate } from '../../../types/fields';

interface WeekDayProps {
  date: LocalDate;
  isActive: boolean;
  isToday: boolean;
}

const WeekDay = memo(function WeekDayView({ date, isActive, isToday }: WeekDayProps) {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <View style={[styles.marker, isActive && styles.active, isToday && styles.today]}>
        {isActive && <Icon name="fire" size={16} color="flame" />}
      </View>
      <AppText
        variant="caption"
        weight={isToday ? 'bold' : 'medium'}
        color={isToday ? 'text' : 'secondaryText'}
        maxFontSizeMultiplier={1.4}
      >
        {format(parseLocalDate(date), 'EEE')}
      </AppText>
    </View>
  );
});

export function WeekStrip() {
  const styles = useStyles();
  const days = useAppSelector(selectWeekActivity);
  const activeDayNames = days
    .filter(day => day.isActive)
    .map(day => format(parseLocalDate(day.date), 'EEEE'));
  const summary = `Active days this week: ${activeDayNames.join(', ') || 'none yet'}`;

  return (
    <View accessible role="img" aria-label={summary} style={styles.strip}>
      {days.map(day => (
        <WeekDay key={day.date} {...day} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  strip: { flexDirection: 'row', padding: 8, paddingBottom: 6 },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  marker: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 1.5,
    borderColor: colors.track,
  },
  active: { borderColor: tones.warning.tint, backgroundColor: tones.warning.tint },
  today: { borderColor: tones.warning.fill },
}));
