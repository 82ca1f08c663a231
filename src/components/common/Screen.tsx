import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import {
  CARD_GAP,
  contentColumn,
  FLOATING_BUTTON_CLEARANCE,
  SCREEN_PADDING,
} from '../../theme/spacing';
import { StatusBanners } from '../StatusBanners';
import { GradientFill } from './GradientFill';

interface ScreenProps extends PropsWithChildren {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Draws the tinted band of a tab behind `header` and the status bar. */
  hasHeaderBand?: boolean;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the bottom right corner of the content. */
  floatingButton?: ReactNode;
  /** A vertical background gradient. */
  gradient?: string[];
  /** Pass false if `children` scroll by themselves, as a virtualised list does. */
  isScrollable?: boolean;
  showsBanners?: boolean;
}

/** The root of every screen. It owns the safe-area insets, scrolling and the keyboard. */
export function Screen(props: ScreenProps) {
  const { header, hasHeaderBand, footer, floatingButton, gradient, children } = props;
  const { isScrollable = true, showsBanners = true } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useScrollToFocusedInput(scrollViewRef, contentRef);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {gradient && <GradientFill colors={gradient} direction="vertical" />}
      <View style={[sideInsets, { paddingTop: insets.top }, hasHeaderBand && styles.headerBand]}>
        {header}
      </View>
      <View style={[styles.fill, sideInsets, !isAboveTabBar && { paddingBottom: insets.bottom }]}>
        {showsBanners && <StatusBanners />}
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              ref={scrollViewRef}
              // Focusable, so that a keyboard can scroll content that has no controls.
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.scrollContent}
            >
              <View
                ref={contentRef}
                collapsable={false}
                style={[styles.content, floatingButton !== undefined && styles.buttonClearance]}
              >
                {children}
              </View>
            </ScrollView>
          ) : (
            children
          )}
          {floatingButton && <View style={styles.floatingButton}>{floatingButton}</View>}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  headerBand: {
    borderBottomLeftRadius: 20,
    borderBottomRightRadius: 20,
    backgroundColor: colors.headerBand,
  },
  scrollContent: { flexGrow: 1 },
  content: { ...contentColumn, flexGrow: 1, gap: CARD_GAP, padding: SCREEN_PADDING },
  buttonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  floatingButton: { position: 'absolute', right: SCREEN_PADDING, bottom: 14 },
  footer: { ...contentColumn, gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
}));
