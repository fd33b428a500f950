import { View } from 'react-native';

import { createStyleHook } from '../../contexts/ThemeContext';

/** The root view of a screen. */
export function ScreenFrame({ children }) {
  return <View style={useStyles().screen}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
