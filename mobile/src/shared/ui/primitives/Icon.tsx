import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { type ColorToken, useColors } from '@pinecap/mobile/shared/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFontAssets = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
