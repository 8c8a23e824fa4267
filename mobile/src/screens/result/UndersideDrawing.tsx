import { illustrationColors, useColors } from '@pinecap/mobile/shared/theme';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

const GILL_COUNT = 36;
const GILL_AREA = { rx: 84, ry: 58 };

const GILLS_PATH = Array.from({ length: GILL_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / GILL_COUNT;
  const x = GILL_AREA.rx * Math.cos(angle);
  const y = GILL_AREA.ry * Math.sin(angle);
  return `M0 0 L${x.toFixed(1)} ${y.toFixed(1)}`;
}).join(' ');

/** A milk cap seen from below. */
export function UndersideDrawing() {
  const { cap, capCenter, gills, stem, stemPit } = illustrationColors;
  return (
    <Svg aria-hidden width="100%" height={useWindowDimensions().height * 0.3} viewBox="0 0 240 240">
      <Circle cx={120} cy={120} r={118} fill={useColors().surfaceAccent} />
      <G transform="translate(116 104) rotate(-18)">
        <Ellipse cy={-3} rx={94} ry={68} fill={cap} />
        <Ellipse {...GILL_AREA} fill={gills} />
        <Path d={GILLS_PATH} stroke={capCenter} strokeWidth={1.5} />
        <Path d="M-19 0 Q0 -22 19 0 L23 98 Q0 116 -23 98 Z" fill={stem} />
        <Ellipse cx={-7} cy={44} rx={3.5} ry={6} fill={stemPit} />
        <Ellipse cx={9} cy={72} rx={3} ry={5} fill={stemPit} />
      </G>
    </Svg>
  );
}
