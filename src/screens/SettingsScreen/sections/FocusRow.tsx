import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { CATEGORY_LABELS } from '../../../content/categories';
import { useTheme } from '../../../contexts/ThemeContext';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { radii } from '../../../theme/spacing';
import { fonts } from '../../../theme/typography';
import { FOCUS_OPTIONS, type Focus } from '../../../types/profile';

const EXPLANATION = 'The side of life that comes first each day';

interface FocusRowProps {
  value: Focus;
  onChange(focus: Focus): void;
}

function getRowProps(focus: Focus) {
  const tone = focus === 'balanced' ? 'accent' : focus;
  return { title: 'Focus', icon: CATEGORY_LABELS[focus].icon, tone } as const;
}

function FocusPicker({ value, onChange }: FocusRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Picker
      testID="focus-picker"
      accessibilityLabel="Focus"
      mode="dropdown"
      selectedValue={value}
      onValueChange={focus => onChange(focus)}
      dropdownIconColor={colors.secondaryText}
      style={[styles.option, styles.picker]}
      itemStyle={styles.wheelItem}
    >
      {FOCUS_OPTIONS.map(focus => (
        <Picker.Item
          key={focus}
          value={focus}
          label={CATEGORY_LABELS[focus].label}
          color={colors.text}
          style={styles.option}
        />
      ))}
    </Picker>
  );
}

function FocusWheelRow(props: FocusRowProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        {...getRowProps(props.value)}
        subtitle={CATEGORY_LABELS[props.value].label}
        onPress={() => setIsSheetVisible(true)}
      >
        <Icon name="unfold-more-horizontal" />
      </ListRow>
      <Sheet
        title="Focus"
        message={EXPLANATION}
        closeLabel="Done"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <FocusPicker {...props} />
      </Sheet>
    </>
  );
}

function FocusDropdownRow(props: FocusRowProps) {
  const styles = useStyles();
  return (
    <>
      <ListRow {...getRowProps(props.value)} subtitle={EXPLANATION} />
      <View style={styles.field}>
        <FocusPicker {...props} />
      </View>
    </>
  );
}

/** On iOS the picker is a wheel 216 points high, so it opens in a sheet instead of inline. */
export const FocusRow = Platform.OS === 'ios' ? FocusWheelRow : FocusDropdownRow;

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    marginHorizontal: 14,
    marginBottom: 14,
    paddingHorizontal: 10,
    borderRadius: radii.block,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  picker: { minHeight: 48, borderWidth: 0 },
  option: {
    color: colors.text,
    backgroundColor: colors.card,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  wheelItem: { color: colors.text, fontFamily: fonts.medium, fontSize: 21 },
}));
