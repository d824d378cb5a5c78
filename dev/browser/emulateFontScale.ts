import { Dimensions, StyleSheet, type ScaledSize, type TextProps } from 'react-native';
import { useResolveClassNames } from 'uniwind';

const MULTIPLIER = 'min(var(--font-scale), var(--max-font-scale, var(--font-scale)))';

/** Uses CSS variables, so that nested text inherits what it does not set, as on a phone. */
function useScaledStyle(props: TextProps, fontScale: number): object {
  const { allowFontScaling, maxFontSizeMultiplier, className = '', style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten([useResolveClassNames(className), style]);
  return {
    '--font-size': fontSize,
    fontSize: `calc(var(--font-size, 14px) * ${MULTIPLIER})`,
    ...(lineHeight !== undefined && {
      '--line-height': lineHeight,
      lineHeight: `calc(var(--line-height) * ${MULTIPLIER})`,
    }),
    // The scales are strings, because react-native-web appends "px" to a number.
    ...(allowFontScaling !== undefined && {
      '--font-scale': String(allowFontScaling ? fontScale : 1),
    }),
    // A `maxFontSizeMultiplier` of 0 removes the limit.
    ...(typeof maxFontSizeMultiplier === 'number' && {
      '--max-font-scale': String(maxFontSizeMultiplier || fontScale),
    }),
  };
}

/** Applies a phone's text size setting, which react-native-web ignores. Call it before rendering. */
export async function emulateFontScale(fontScale: number): Promise<void> {
  function setFontScale(sizes: { window: ScaledSize; screen: ScaledSize }): void {
    sizes.window.fontScale = fontScale;
    sizes.screen.fontScale = fontScale;
  }
  setFontScale({ window: Dimensions.get('window'), screen: Dimensions.get('screen') });
  Dimensions.addEventListener('change', setFontScale);
  document.documentElement.style.setProperty('--font-scale', String(fontScale));

  // A static import would resolve to Uniwind's wrappers of these components.
  const { Text, TextInput } = await import('react-native-web');
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      return render({ ...props, style: [props.style, useScaledStyle(props, fontScale)] }, ref);
    };
  }
}
