import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useTheme } from '../../contexts/ThemeContext';
import { createPaperTheme } from '../../theme/paperTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'testID'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, testID, ...rowProps }: SwitchRowProps) {
  const paperTheme = createPaperTheme(useTheme());
  return (
    <View style={styles.row}>
      {/* The label extends the touch target. Screen readers operate the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <ListRow {...rowProps} />
      </Pressable>
      <Switch
        testID={testID}
        accessibilityLabel={rowProps.title}
        value={value}
        onValueChange={onChange}
        theme={paperTheme}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: 16 },
  label: { flex: 1 },
  control: { alignSelf: 'center' },
});
