import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scale =
    props.allowFontScaling === false
      ? 1
      : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** react-native-web has no system text size. This applies one by the phones' rules, for screenshots. */
export function emulateFontScale(fontScale: number): void {
  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
  const updateDimensions = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);
}
