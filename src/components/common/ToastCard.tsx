import { ScrollView, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { Toast, ToastAction } from '../../store/feedback/slice';
import { radii } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

const APPEARANCES = {
  success: { tone: 'success', icon: 'check-circle' },
  info: { tone: 'accent', icon: 'information' },
  error: { tone: 'danger', icon: 'alert-circle' },
} as const;

const TITLE_PROPS = { variant: 'label', weight: 'bold' } as const;

interface ToastCardProps {
  toast: Toast;
  onAction(action: ToastAction): void;
  onDismiss(): void;
}

export function ToastCard({ toast, onAction, onDismiss }: ToastCardProps) {
  const { message, details = [], action } = toast;
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { tone, icon } = APPEARANCES[toast.tone];
  const { fill, tint } = useTheme().tones[tone];
  const spokenText = [message, ...details].join('. ');

  return (
    <View
      testID="toast"
      role="alert"
      style={[styles.toast, { backgroundColor: tint, borderLeftColor: fill }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" persistentScrollbar>
        <Touchable
          accessibilityLabel={action ? `${spokenText}. ${action.label}` : spokenText}
          onPress={() => (action ? onAction(action) : onDismiss())}
          style={styles.body}
        >
          {!isTextLarge && <Icon name={icon} size={20} tone={tone} />}
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <AppText {...TITLE_PROPS} style={styles.message}>
                {message}
              </AppText>
              {action && (
                <AppText {...TITLE_PROPS} tone={tone} style={styles.actionLabel}>
                  {action.label}
                </AppText>
              )}
            </View>
            {details.map((line, index) => (
              <AppText key={index} variant="small">
                {line}
              </AppText>
            ))}
          </View>
        </Touchable>
      </ScrollView>
      <IconButton icon="close" accessibilityLabel="Dismiss message" onPress={onDismiss} />
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  toast: {
    flexShrink: 1,
    flexDirection: 'row',
    borderLeftWidth: 4,
    borderRadius: radii.block,
    boxShadow: shadows.toast,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    paddingLeft: 12,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 3 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  message: { flexGrow: 1, flexShrink: 1 },
  actionLabel: { textDecorationLine: 'underline' },
}));
