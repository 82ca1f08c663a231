import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Toast, ToastAction } from '../../store/feedback/slice';
import { radii } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const APPEARANCES = {
  success: { tone: 'success', icon: 'check-circle' },
  info: { tone: 'accent', icon: 'information' },
  error: { tone: 'danger', icon: 'alert-circle' },
} as const;

interface ToastCardProps {
  toast: Toast;
  onAction(action: ToastAction): void;
  onDismiss(): void;
}

export function ToastCard({ toast, onAction, onDismiss }: ToastCardProps) {
  const { message, details = [], action } = toast;
  const styles = useStyles();
  const { tone, icon } = APPEARANCES[toast.tone];
  const { fill, tint } = useTheme().tones[tone];
  const spokenText = [message, ...details].join('. ');
  useAnnouncement(spokenText);

  return (
    <View
      testID="toast"
      role="alert"
      style={[styles.toast, { backgroundColor: tint, borderLeftColor: fill }]}
    >
      <Touchable
        accessibilityLabel={action ? `${spokenText}. ${action.label}` : spokenText}
        onPress={() => (action ? onAction(action) : onDismiss())}
        style={styles.body}
      >
        <Icon name={icon} size={20} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="label" weight="bold">
            {message}
          </AppText>
          {details.map((line, index) => (
            <AppText key={index} variant="small">
              {line}
            </AppText>
          ))}
        </View>
        {action && (
          <AppText variant="label" weight="bold" tone={tone}>
            {action.label}
          </AppText>
        )}
      </Touchable>
      <IconButton icon="close" accessibilityLabel="Dismiss message" onPress={onDismiss} />
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderLeftWidth: 4,
    borderRadius: radii.block,
    boxShadow: shadows.toast,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
}));
