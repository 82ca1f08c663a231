import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Toast, ToastAction } from '../../store/feedback/slice';
import { radii } from '../../theme/spacing';
import { MAX_FIXED_FONT_SCALE } from '../../theme/typography';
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

const TITLE_PROPS = {
  variant: 'label',
  weight: 'bold',
  maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
} as const;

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
        {!isTextLarge && <Icon name={icon} size={20} tone={tone} />}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText {...TITLE_PROPS} style={styles.texts}>
              {message}
            </AppText>
            {action && (
              <AppText {...TITLE_PROPS} tone={tone}>
                {action.label}
              </AppText>
            )}
          </View>
          {details.map((line, index) => (
            <AppText key={index} variant="small" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {line}
            </AppText>
          ))}
        </View>
      </Touchable>
      <IconButton icon="close" accessibilityLabel="Dismiss message" onPress={onDismiss} />
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  toast: {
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
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: 8 },
}));
