import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { toTimeOfDay } from '../../rules/dates';
import { radii } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { useIsTextLarge } from '../common/useIsTextLarge';
import type { ActivityEntry } from './activityEntries';

export function ActivityRow({ entry }: { entry: ActivityEntry }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { time, title, description, icon, series, xp, note } = entry;
  return (
    <View accessible testID="history-entry">
      <ListRow
        icon={icon}
        tone={series}
        title={title}
        subtitle={`${toTimeOfDay(time)} · ${description}`}
      >
        {xp > 0 && (
          <AppText variant="small" weight="bold" tone={series}>
            {`+${xp} XP`}
          </AppText>
        )}
      </ListRow>
      {note !== null && (
        <View style={[styles.note, !isTextLarge && styles.indented]}>
          <AppText variant="label" weight="regular">
            {note}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    marginLeft: 14,
    marginRight: 14,
    marginBottom: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.block,
    backgroundColor: colors.sunken,
  },
  indented: { marginLeft: 64 },
}));
