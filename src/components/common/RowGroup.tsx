import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { AppText } from './AppText';
import { Card } from './Card';

interface RowGroupProps extends PropsWithChildren {
  label?: string;
  footnote?: string;
}

/** An inset card of rows with dividers between them. */
export function RowGroup({ label, footnote, children }: RowGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {label !== undefined && (
        <AppText role="heading" variant="groupLabel" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="small" color="secondaryText" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: 8 },
  label: { marginTop: 8, paddingHorizontal: 4 },
  card: { gap: 0, padding: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  footnote: { paddingHorizontal: 4 },
}));
