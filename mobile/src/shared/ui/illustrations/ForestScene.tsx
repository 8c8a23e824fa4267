import { illustrationColors, useColors } from '@pinecap/mobile/shared/theme';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { MilkCapShape } from './MilkCap';
import { PineShape } from './PineShape';

/** Fills the available width. A smaller `height` crops the sky. */
export function ForestScene({ height }: { height: number }) {
  const colors = useColors();
  const { sun, mountain, pineFar, pineNear, soil } = illustrationColors;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox="0 0 390 374"
      preserveAspectRatio="xMidYMax slice"
    >
      <Rect width={390} height={340} fill={colors.actionSecondary} />
      <Circle cx={290} cy={125} r={40} fill={sun} />
      <Path d="M0 230 L90 140 L160 200 L220 155 L390 262 V340 H0 Z" fill={mountain} />
      <PineShape x={50} y={140} scale={1} fill={pineFar} />
      <PineShape x={345} y={150} scale={0.94} fill={pineFar} />
      <PineShape x={105} y={200} scale={0.64} fill={pineNear} />
      <PineShape x={295} y={210} scale={0.6} fill={pineNear} />
      <Path d="M0 305 Q190 262 390 303 V372 H0 Z" fill={soil} />
      <MilkCapShape x={115} y={200} scale={0.75} />
      <MilkCapShape x={243} y={296} scale={0.32} />
      <Path d="M0 371 Q195 345 390 371 V376 H0 Z" fill={colors.background} />
    </Svg>
  );
}
