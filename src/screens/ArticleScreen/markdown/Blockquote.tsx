import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../hooks/createThemedStyles';

export function Blockquote({ children }: PropsWithChildren) {
  return <View style={useStyles().quote}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: { gap: 10, paddingLeft: 16, borderLeftWidth: 3, borderLeftColor: colors.accent },
}));
