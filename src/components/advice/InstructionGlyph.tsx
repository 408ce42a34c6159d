import {Circle, G, Path} from 'react-native-svg';
import type {Size} from '@/domain/diagram/geometry';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {getThickness} from '@/engine/notation/ballAim';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import {useTheme} from '@/theme/theme';
import {PictureBall} from './PictureCard';

interface InstructionGlyphProps {
  layout: PlayerLayout;
  shot: DescribedShot;
  /** The box that the glyph is centred in, from the origin. */
  size: Size;
}

/** SVG shapes of the shooter's view: the cue ball with the tip's spot, over the ball that it is aimed at. */
export function InstructionGlyph({
  layout: {cueColor},
  shot: {aim, shot},
  size: {width, height},
}: InstructionGlyphProps) {
  const {colors} = useTheme();
  const offsetInRadii =
    aim.kind === 'ball' ? -Math.sign(aim.offset) * (1 - getThickness(aim)) : 0;
  const radius = Math.min(height, width / (1 + Math.abs(offsetInRadii))) / 2;
  const cueBallX = offsetInRadii * radius;
  return (
    <G transform={`translate(${width / 2} ${height / 2})`}>
      {aim.kind === 'ball' && (
        <PictureBall
          color={getBallColor(aim.ballId, cueColor)}
          cx={-cueBallX}
          r={radius}
        />
      )}
      <PictureBall
        color={cueColor}
        cx={cueBallX}
        r={radius}
        fillOpacity={aim.kind === 'ball' ? 0.85 : 1}
      />
      <Path
        d={`M${cueBallX - radius} 0h${2 * radius}M${cueBallX} ${-radius}v${2 * radius}`}
        stroke={colors.background}
        strokeOpacity={0.35}
        strokeWidth={0.75}
      />
      <Circle
        cx={cueBallX + shot.tipOffsetX * radius}
        cy={-shot.tipOffsetY * radius}
        r={radius / 5}
        fill={colors.accent}
      />
    </G>
  );
}
