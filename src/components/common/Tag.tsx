import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import type { ToneName } from '../../theme/colors';
import type { IconName } from '../../types/content';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface TagProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'accent', icon, style }: TagProps) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View style={[styles.tag, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="small" weight="bold" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: 20,
  },
  label: { flexShrink: 1 },
});
