import { useTheme } from '../../contexts/ThemeContext';
import type { ArticleStatus } from '../../rules/articleProgress';
import type { ToneName } from '../../theme/colors';

type StatusPaints = Record<ArticleStatus, { color: string; opacity: number }>;

/** Returns the colour and opacity of a ring dash for each article status. */
export function useStatusPaints(tone: ToneName): StatusPaints {
  const { colors, tones } = useTheme();
  return {
    read: { color: tones[tone].fill, opacity: 1 },
    unread: { color: tones[tone].fill, opacity: 0.45 },
    locked: { color: colors.track, opacity: 1 },
  };
}
