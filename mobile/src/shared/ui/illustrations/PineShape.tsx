import { Path } from 'react-native-svg';

interface PineShapeProps {
  x: number;
  y: number;
  scale: number;
  fill: string;
}

/** A pine with its tip at (`x`, `y`), 156 units high at scale 1, for use inside an `Svg`. */
export function PineShape({ x, y, scale, fill }: PineShapeProps) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0 0 L25 48 H13 L40 92 H22 L53 136 H6 V156 H-6 V136 H-53 L-22 92 H-40 L-13 48 H-25 Z"
      fill={fill}
    />
  );
}
