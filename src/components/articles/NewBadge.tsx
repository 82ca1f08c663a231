import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { AppText } from '../common/AppText';

export function NewBadge({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <View style={[useStyles().badge, style]}>
      <AppText variant="caption" weight="bold" color="onControl">
        New
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 20,
    backgroundColor: colors.control,
  },
}));
