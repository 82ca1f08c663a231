import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { contentColumn, SCREEN_PADDING } from '../../theme/spacing';
import { MAX_FIXED_FONT_SCALE } from '../../theme/typography';
import type { IconName } from '../../types/content';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsTextLarge } from './useIsTextLarge';

interface TabHeaderProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  summary: string;
}

/** The header of a tab, for a `Screen` with `hasHeaderBand`. `children` are shown at the right. */
export function TabHeader({ icon, title, summary, children }: TabHeaderProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.header}>
      {!isTextLarge && (
        <View style={styles.disc}>
          <Icon name={icon} size={21} color="accentText" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="small" color="secondaryText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {summary}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
  },
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
    backgroundColor: colors.accentOverlay,
  },
  texts: { flex: 1 },
}));
