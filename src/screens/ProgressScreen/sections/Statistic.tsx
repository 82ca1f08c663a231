import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { formatInteger } from '../../../rules/formatting';

interface StatisticProps {
  testID: string;
  label: string;
  value: number;
  hasFlame?: boolean;
  isCompact: boolean;
}

export function Statistic({ testID, label, value, hasFlame, isCompact }: StatisticProps) {
  const figure = formatInteger(value);
  return (
    <View accessible role="img" aria-label={`${label}: ${figure}`} style={styles.statistic}>
      <View style={styles.figureRow}>
        {hasFlame && <Icon name="fire" size={20} color="flame" />}
        <AppText
          testID={testID}
          variant={isCompact ? 'title' : 'figure'}
          color="accentText"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.figure}
        >
          {figure}
        </AppText>
      </View>
      <AppText variant="small" color="secondaryText" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2 },
  figureRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  figure: { flexShrink: 1 },
});
