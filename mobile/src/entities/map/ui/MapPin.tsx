import type { MapMarker } from '@pinecap/mobile/shared/platform';
import { sizes, useColors } from '@pinecap/mobile/shared/theme';
import { Icon } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const PIN_APPEARANCES = {
  own: { fill: 'ownMarker', icon: 'mushroom', iconColor: 'onMarker' },
  friend: { fill: 'friendMarker', icon: 'account', iconColor: 'onMarker' },
  point: { fill: 'onMarker', icon: 'circle-medium', iconColor: 'onMedia' },
} as const;
const PIN_OUTLINE = 'M22 42.5 10.3 30.2a16.8 16.8 0 1 1 23.4 0Z';
const SELECTED_SCALE = 1.3;

export type PinKind = keyof typeof PIN_APPEARANCES;

interface MapPinProps {
  kind: PinKind;
  isSelected?: boolean;
}

type PinMarkerOptions = MapPinProps & Pick<MapMarker, 'id' | 'point' | 'label' | 'onPress'>;

export function createPinMarker({ id, kind, isSelected, ...marker }: PinMarkerOptions): MapMarker {
  return {
    ...marker,
    id: `${id}/${kind}/${isSelected ? 'selected' : 'default'}`,
    anchor: 'bottom',
    content: <MapPin kind={kind} isSelected={isSelected} />,
  };
}

function MapPin({ kind, isSelected }: MapPinProps) {
  const colors = useColors();
  const { fill, icon, iconColor } = PIN_APPEARANCES[kind];
  const size = sizes.touchTarget * (isSelected ? SELECTED_SCALE : 1);
  return (
    <View collapsable={false} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 44 44">
        <Path
          d={PIN_OUTLINE}
          fill={colors[fill]}
          stroke={colors.onMedia}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={size * 0.45} color={iconColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    width: '100%',
    height: '82%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
