import { type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, sizes } from '../../theme';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: sizes.border, backgroundColor: colors.border },
}));
