import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { MIN_TOUCH_TARGET } from '../../theme/spacing';
import { MAX_FIXED_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of an inner screen. `children` is one icon button at the right. */
export function ScreenHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        testID="back"
        icon="arrow-left"
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_TARGET },
}));
