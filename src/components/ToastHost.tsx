import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useAppDispatch } from '../hooks/store';
import { toastDismissed, type Toast, type ToastAction } from '../store/feedback/slice';
import { contentColumn } from '../theme/spacing';
import { ToastCard } from './common/ToastCard';
import { useToastAnnouncement } from './useToastAnnouncement';
import { useToastTimeout } from './useToastTimeout';

interface ToastHostProps {
  toast: Toast;
  /** Announced together with `toast`. */
  celebratedLevel: number | null;
}

export function ToastHost({ toast, celebratedLevel }: ToastHostProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  useToastTimeout(toast);
  useToastAnnouncement(toast, celebratedLevel);

  function runAction(action: ToastAction) {
    dispatch(toastDismissed());
    if (action.type === 'openArticle') {
      navigation.navigate('Article', { articleId: action.articleId });
    } else {
      dispatch(action.event);
    }
  }

  return (
    <Animated.View entering={FadeInUp} style={styles.host}>
      <ToastCard toast={toast} onAction={runAction} onDismiss={() => dispatch(toastDismissed())} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { ...contentColumn, flexShrink: 1 },
});
