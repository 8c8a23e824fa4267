import { getCompassPoint, getSignedAngle } from '@pinecap/mobile/entities/position';
import { textVariants, useColors } from '@pinecap/mobile/shared/theme';
import { memo } from 'react';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { RotatingLayer } from './RotatingLayer';

const VIEW_BOX = '-100 -100 200 200';
const TICK_ANGLES = Array.from({ length: 72 }, (_, index) => index * 5);
const CARDINAL_ANGLES = [0, 90, 180, 270];

/** Keeps its N towards true north. */
export function CompassDial({ headingDegrees }: { headingDegrees: number }) {
  return (
    <RotatingLayer degrees={-headingDegrees}>
      <DialDrawing />
    </RotatingLayer>
  );
}

const DialDrawing = memo(function DialDrawing() {
  const colors = useColors();
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%">
      <Circle r={100} fill={colors.surfaceAccent} />
      {TICK_ANGLES.map((degrees) => (
        <Line
          key={degrees}
          y1={-92}
          y2={degrees % 30 === 0 ? -82 : -87}
          stroke={colors.accent}
          strokeOpacity={0.7}
          strokeWidth={degrees % 30 === 0 ? 1.6 : 0.8}
          transform={`rotate(${degrees})`}
        />
      ))}
      {CARDINAL_ANGLES.map((degrees) => (
        <SvgText
          key={degrees}
          y={-66}
          textAnchor="middle"
          fontFamily={textVariants.captionStrong.fontFamily}
          fontSize={14}
          fill={degrees === 0 ? colors.danger : colors.textPrimary}
          transform={`rotate(${degrees})`}
        >
          {getCompassPoint(degrees)}
        </SvgText>
      ))}
    </Svg>
  );
});

interface CompassNeedleProps {
  headingDegrees: number;
  bearingDegrees: number;
  isDimmed?: boolean;
}

/** Points at the target. */
export function CompassNeedle({ headingDegrees, bearingDegrees, isDimmed }: CompassNeedleProps) {
  const colors = useColors();
  return (
    <RotatingLayer degrees={getSignedAngle(headingDegrees, bearingDegrees)}>
      <Svg viewBox={VIEW_BOX} width="100%" height="100%">
        <Path
          d="M0-54 31 36 0 19-31 36Z"
          fill={colors.actionPrimary}
          opacity={isDimmed ? 0.35 : 1}
        />
      </Svg>
    </RotatingLayer>
  );
}
