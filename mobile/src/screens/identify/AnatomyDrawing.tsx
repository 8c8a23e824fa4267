import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { textVariants, useColors } from '@pinecap/mobile/shared/theme';
import { MilkCapShape } from '@pinecap/mobile/shared/ui';
import { useWindowDimensions } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';

const CALLOUTS = [
  { part: 'cap', x: 204, y: 32 },
  { part: 'gills', x: 150, y: 76 },
  { part: 'stem', x: 130, y: 134 },
] as const;
const LABEL_X = 240;
const MAX_HEIGHT = 160;

/** A milk cap with its cap, gills and stem labelled. It shrinks on a short screen. */
export function AnatomyDrawing() {
  const { t } = useTranslation('identify');
  const colors = useColors();
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * 0.17);
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 286 170">
      <MilkCapShape />
      {CALLOUTS.map(({ part, x, y }) => (
        <G key={part}>
          <Line
            x1={x}
            y1={y}
            x2={LABEL_X - 8}
            y2={y}
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeDasharray={[3, 3]}
          />
          <Text
            x={LABEL_X}
            y={y + 6}
            fill={colors.textPrimary}
            fontFamily={textVariants.bodyStrong.fontFamily}
            fontSize={17}
          >
            {t(`tip.${part}`)}
          </Text>
        </G>
      ))}
    </Svg>
  );
}
