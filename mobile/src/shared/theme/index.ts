export { type ColorToken, illustrationColors } from './colors';
export { radii, shadows, sizes, spacing } from './metrics';
export { fontAssets, type TextVariant, textVariants } from './typography';
export { createUseStyles, useColors, useIsDarkTheme } from './use-theme';
export { TextScaleContext } from './text-scale';
