import {G, Rect, Text, type TextProps} from 'react-native-svg';
import {toScreenPoint, type Viewport} from '@/domain/diagram/geometry';
import type {Marker} from '@/domain/playback/markers';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE} from '@/theme/tokens';

export function PictureText({
  bold,
  ...textProps
}: TextProps & {bold?: boolean}) {
  const {colors, fonts} = useTheme();
  return (
    <Text
      fill={colors.text}
      // A browser draws an exported SVG without the page's fonts.
      fontFamily={`${bold ? fonts.bold : fonts.regular}, sans-serif`}
      fontSize={FONT_SIZE.small}
      {...textProps}
    />
  );
}

export function PictureMarker({
  marker,
  viewport,
}: {
  marker: Marker;
  viewport: Viewport;
}) {
  const {colors} = useTheme();
  const {x, y} = toScreenPoint(marker.position, viewport);
  const {width, height} = marker.size;
  const isOnRail = marker.kind === 'firstRail' || marker.kind === 'arrival';
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={isOnRail ? colors.accent : colors.table.marker}
      />
      <PictureText
        bold
        x={x}
        y={y + FONT_SIZE.caption / 3}
        fontSize={FONT_SIZE.caption}
        fill={marker.kind === 'aim' ? colors.warning : colors.text}
        textAnchor="middle">
        {marker.text}
      </PictureText>
    </G>
  );
}
