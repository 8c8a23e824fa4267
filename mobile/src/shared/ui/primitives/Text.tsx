import {
  type ColorToken,
  TextScaleContext,
  type TextVariant,
  textVariants,
  useColors,
} from '@pinecap/mobile/shared/theme';
import { useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

const LARGE_FONT_SIZE = 22;

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const { fontSize, lineHeight, ...font } = textVariants[variant];
  const maxScale = maxFontSizeMultiplier ?? (fontSize >= LARGE_FONT_SIZE ? 1.5 : 2);
  const scale = Math.min(useContext(TextScaleContext), maxScale);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        font,
        {
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          color: colors[color],
          textAlign: align,
        },
        style,
      ]}
      {...props}
    />
  );
}
