import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type ForwardRefComponent = { render(props: TextProps, ref: Ref<unknown>): ReactNode };

/**
 * Simulates the phone's text size setting from the `fontScale` entry in localStorage.
 * react-native-web reports a font scale of 1 and ignores `maxFontSizeMultiplier`.
 */
export function installFakeFontScale(): void {
  const fontScale = Number(localStorage.getItem('fontScale') ?? 1);
  if (fontScale === 1) return;

  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleText(props, fontScale), ref);
  }
}

function scaleText(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (!fontSize || props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const scaledStyle = {
    fontSize: fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}
