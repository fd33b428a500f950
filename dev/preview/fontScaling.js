import { Dimensions, StyleSheet, Text, TextInput, useWindowDimensions } from 'react-native';

function useScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier = Infinity }) {
  const { fontScale } = useWindowDimensions();
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize && { fontSize: fontSize * multiplier },
    lineHeight && { lineHeight: lineHeight * multiplier },
  ];
}

/**
 * Emulates a phone's text size setting, which react-native-web lacks. `window.previewFontScale`
 * becomes the window's `fontScale` at the next resize event.
 */
export function enableFontScaling() {
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = window.previewFontScale ?? 1;
  });

  for (const component of [Text, TextInput]) {
    const renderUnscaled = component.render;
    component.render = function ScaledText(props, ref) {
      return renderUnscaled({ ...props, style: useScaledStyle(props) }, ref);
    };
  }
}
