import { illustrationColors as colors } from '@pinecap/mobile/shared/theme';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

/** A saffron milk cap in a 200 × 170 box, for use inside an `Svg`. */
export function MilkCapShape({
  x = 0,
  y = 0,
  scale = 1,
}: {
  x?: number;
  y?: number;
  scale?: number;
}) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M79 90 L74 160 Q100 176 126 160 L121 90 Z" fill={colors.stem} />
      <Ellipse cx={93} cy={116} rx={4} ry={6.5} fill={colors.stemPit} />
      <Ellipse cx={110} cy={137} rx={3.5} ry={5.5} fill={colors.stemPit} />
      <Path d="M10 46 Q56 66 79 94 L121 94 Q144 66 190 46 Z" fill={colors.gills} />
      <Path
        d="M36 54 L84 94 M66 60 L92 94 M100 62 L100 94 M134 60 L108 94 M164 54 L116 94"
        stroke={colors.capCenter}
        strokeWidth={2}
      />
      <Ellipse cx={100} cy={34} rx={100} ry={34} fill={colors.cap} />
      <Ellipse
        cx={100}
        cy={32}
        rx={74}
        ry={22}
        fill="none"
        stroke={colors.capRing}
        strokeWidth={5}
      />
      <Ellipse
        cx={100}
        cy={32}
        rx={45}
        ry={12.5}
        fill="none"
        stroke={colors.capRing}
        strokeWidth={5}
      />
      <Ellipse cx={100} cy={32} rx={19} ry={5.5} fill={colors.capCenter} />
    </G>
  );
}

export function MilkCap({ width }: { width: number }) {
  return (
    <Svg aria-hidden width={width} height={width * 0.85} viewBox="0 0 200 170">
      <MilkCapShape />
    </Svg>
  );
}
