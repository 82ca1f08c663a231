import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../../theme/colors';
import type { IconName } from '../../types/content';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

export interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon. `danger` also colours the title. */
  tone?: ToneName;
  /** Makes the row a button. */
  onPress?(): void;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
  testID?: string;
}

/** `children` are shown at the right. */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, onPress, testID, children } = props;
  const isTextLarge = useIsTextLarge();
  const label = props.accessibilityLabel ?? (subtitle ? `${title}, ${subtitle}` : title);
  const rowStyle = [styles.row, isTextLarge && styles.wrappingRow];
  const content = (
    <>
      {icon && !isTextLarge && <IconTile icon={icon} tone={tone} size={38} />}
      <View style={[styles.texts, isTextLarge && styles.wideTexts]}>
        <AppText
          variant={isTextLarge ? 'label' : 'rowTitle'}
          color={tone === 'danger' ? 'dangerText' : 'text'}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </>
  );

  return onPress ? (
    <Touchable testID={testID} accessibilityLabel={label} onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  texts: { flex: 1, paddingVertical: 3 },
  // Leaves room for an icon at the right. Anything wider wraps below the texts.
  wideTexts: { minWidth: '84%' },
});
