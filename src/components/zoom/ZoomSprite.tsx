import type {ReactNode} from 'react';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';
import {centerViewport, toScreenPoint} from '@/domain/diagram/geometry';
import {MAX_ZOOM} from '@/domain/diagram/zoom';
import type {Point} from '@/engine/table/types';
import {DiagramCanvas} from '../diagram/DiagramCanvas';
import {PositionedView} from '../diagram/PositionedView';
import type {TableZoom} from './useTableZoom';

/** The centre of a sprite, in the table coordinates of its shapes. */
export const SPRITE_ORIGIN: Point = {x: 0, y: 0};

interface ZoomSpriteProps {
  tableZoom: TableZoom;
  position: DerivedValue<Point>;
  /** The shapes extend at most `radiusMm` plus `paddingPoints` from `SPRITE_ORIGIN`. */
  radiusMm: number;
  paddingPoints?: number;
  children: ReactNode;
}

/** A small canvas centred on `position`. It moves by a transform, and is redrawn only when the scale changes. */
export function ZoomSprite({
  tableZoom: {frame, viewport, scale},
  position,
  radiusMm,
  paddingPoints = 1,
  children,
}: ZoomSpriteProps) {
  const {fitted} = frame;
  const sideLength =
    2 * Math.ceil(radiusMm * fitted.scale * MAX_ZOOM + paddingPoints);
  const area = {width: sideLength, height: sideLength};
  const spriteViewport = useDerivedValue(() =>
    centerViewport({...fitted, area, scale: scale.value}, SPRITE_ORIGIN),
  );
  const screenCenter = useDerivedValue(() =>
    toScreenPoint(position.value, viewport.value),
  );
  return (
    <PositionedView<Point>
      size={area}
      input={screenCenter}
      getCenter={center => {
        'worklet';
        return center;
      }}>
      <DiagramCanvas size={area} viewport={spriteViewport}>
        {children}
      </DiagramCanvas>
    </PositionedView>
  );
}
