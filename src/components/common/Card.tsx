import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radii } from '../../theme/spacing';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps) {
  return <Touchable style={[useStyles().card, style]} {...touchableProps} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
