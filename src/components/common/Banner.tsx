import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, SCREEN_PADDING } from '../../theme/spacing';
import { MAX_FIXED_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({ message, action, onDismiss }: BannerProps) {
  const styles = useStyles();
  const textProps = { tone: 'warning', maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE } as const;
  useAnnouncement(message);

  return (
    <View testID="banner" role="alert" style={styles.banner}>
      <Icon name="alert-circle-outline" tone="warning" />
      <View style={styles.body}>
        <AppText variant="small" style={[styles.message, !action && styles.last]} {...textProps}>
          {message}
        </AppText>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText variant="label" weight="bold" style={styles.actionLabel} {...textProps}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && <IconButton icon="close" accessibilityLabel="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 8,
    marginBottom: 4,
    marginHorizontal: SCREEN_PADDING,
    paddingLeft: 12,
    borderRadius: radii.block,
    backgroundColor: tones.warning.tint,
  },
  body: { flex: 1, paddingHorizontal: 10 },
  message: { paddingTop: 12 },
  last: { paddingBottom: 12 },
  action: { alignSelf: 'flex-start', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
