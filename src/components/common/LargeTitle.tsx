import type { ComponentProps } from 'react';
import { AppText } from './AppText';
import { useIsTextLarge } from './useIsTextLarge';

/** The main heading of a screen. With large text it scales from a smaller size, so words stay whole. */
export function LargeTitle(textProps: ComponentProps<typeof AppText>) {
  const variant = useIsTextLarge() ? 'title' : 'largeTitle';
  return <AppText role="heading" variant={variant} weight="bold" {...textProps} />;
}
