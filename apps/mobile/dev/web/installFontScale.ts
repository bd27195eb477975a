import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type RenderFunction = (props: TextProps, ref: unknown) => ReactNode;

function scaleFont(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  if (fontSize === undefined || props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  return {
    ...props,
    style: [props.style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }],
  };
}

/** Imitates the system's text size, which react-native-web lacks. `adjustsFontSizeToFit` still has no effect. */
export function installFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  // Both components are results of `forwardRef`.
  for (const component of [Text, TextInput]) {
    const renderComponent: RenderFunction = Reflect.get(component, 'render');
    const renderScaled: RenderFunction = (props, ref) => renderComponent(scaleFont(props, fontScale), ref);
    Reflect.set(component, 'render', renderScaled);
  }
}
