import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '../../contexts/ThemeContext';
import { useIsOnline } from '../../hooks/useAvailability';
import { Photo } from '../common/Photo';

/** Layers the large variant over the thumbnail, which Browse has cached and shows without a request. */
export function LargePhoto({ blurhash, label, style, ...photoProps }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View style={style}>
      <Photo {...photoProps} blurhash={blurhash} label={label} style={styles.layer} />
      {isOnline && <Photo {...photoProps} isLarge style={styles.layer} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, backgroundColor: colors.transparent },
}));
