import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useIsTextLarge } from '../components/common/useIsTextLarge';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { contentColumn } from '../theme/spacing';
import type { TabParamList } from '../types/navigation';

const TAB_ICONS = {
  Today: 'sprout',
  Techniques: 'spa',
  Knowledge: 'book-open-page-variant',
  Progress: 'chart-box',
} as const;

const MIN_BOTTOM_PADDING = 12;
/** React Native maps the tab role to no iOS trait, so VoiceOver would not offer it as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isFocused = index === state.index;
          const icon = TAB_ICONS[name as keyof TabParamList];
          const color = isFocused ? 'accentText' : 'idleTab';
          return (
            <Touchable
              key={key}
              testID={`tab-${name.toLowerCase()}`}
              role={TAB_ROLE}
              aria-selected={isFocused}
              accessibilityLabel={name}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, !isTextLarge && styles.equalWidth]}
            >
              <Icon name={isFocused ? icon : `${icon}-outline`} size={26} color={color} />
              <AppText variant="caption" weight="bold" color={color} maxFontSizeMultiplier={1.2}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: { backgroundColor: colors.tabBar, boxShadow: shadows.tabBar },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flexGrow: 1, minHeight: 54, alignItems: 'center', gap: 3, paddingTop: 9 },
  equalWidth: { flexBasis: 0 },
}));
