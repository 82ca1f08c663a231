import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { toastDismissed, type ToastAction } from '../store/feedback/slice';
import { contentColumn, SCREEN_PADDING } from '../theme/spacing';
import { ToastCard } from './common/ToastCard';

const SHORT_DURATION_MS = 3000;
/** For a toast with an action. */
const LONG_DURATION_MS = 6000;

export function ToastHost() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const toast = useAppSelector(state => state.feedback.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => dispatch(toastDismissed()), durationMs);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  function runAction(action: ToastAction) {
    dispatch(toastDismissed());
    if (action.type === 'openArticle') {
      navigation.navigate('Article', { articleId: action.articleId });
    } else {
      dispatch(action.event);
    }
  }

  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.host, { top: insets.top + 8 }]}>
      <Animated.View entering={FadeInUp} style={contentColumn}>
        <ToastCard
          toast={toast}
          onAction={runAction}
          onDismiss={() => dispatch(toastDismissed())}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
});
