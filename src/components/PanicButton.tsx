import { useNavigation } from '@react-navigation/native';
import { useTheme } from '../contexts/ThemeContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { MAX_FIXED_FONT_SCALE } from '../theme/typography';
import { AppText } from './common/AppText';
import { GradientFill } from './common/GradientFill';
import { Icon } from './common/Icon';
import { Touchable } from './common/Touchable';

export function PanicButton() {
  const styles = useStyles();
  const { gradients } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      testID="panic-help"
      accessibilityLabel="Panic help"
      accessibilityHint="Starts guided breathing at once"
      onPress={() => navigation.navigate('Panic')}
      style={styles.button}
    >
      <GradientFill colors={gradients.panic} />
      <Icon name="lifebuoy" color="onPanic" />
      <AppText weight="bold" color="onPanic" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        Panic help
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 15,
    paddingRight: 20,
    borderRadius: 24,
    overflow: 'hidden',
    boxShadow: shadows.panic,
  },
}));
