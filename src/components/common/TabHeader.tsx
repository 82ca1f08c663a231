import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { SCREEN_PADDING } from '../../theme/spacing';
import type { IconName } from '../../types/content';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface TabHeaderProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  summary: string;
}

/** The header of a tab, for a `Screen` with `hasHeaderBand`. `children` are shown at the right. */
export function TabHeader({ icon, title, summary, children }: TabHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.disc}>
        <Icon name={icon} size={21} color="accentText" />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {summary}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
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
