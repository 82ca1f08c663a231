import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface SectionHeaderProps extends PropsWithChildren {
  title: string;
  /** Short text beside the title, such as "1 of 4". */
  count?: string;
}

/** The top row of a card or a section. `children` are controls at the right. */
export function SectionHeader({ title, count, children }: SectionHeaderProps) {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {count !== undefined && (
          <AppText variant="small" color="secondaryText">
            {count}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
});
