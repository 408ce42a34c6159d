import escapeHtml from 'escape-html';
import {fitViewport, type Viewport} from '@/domain/diagram/geometry';
import {getTableCircleData} from '@/domain/diagram/pathData';
import {TABLE_COLORS} from '@/domain/diagram/tableColors';
import {
  getClothData,
  getCushionData,
  getDiamondsData,
  getGridData,
  getRailData,
} from '@/domain/diagram/tableShapes';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import type {ShotPlayback} from '@/domain/playback/shotPlayback';
import {getTrailData, type Trail} from '@/domain/playback/trail';
import {
  createDiagramLabels,
  DIAGRAM_PADDING_POINTS,
  type DiagramLabel,
  type DiagramShot,
} from '@/domain/share/diagramLabels';
import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import {TABLE_SIZES, type BallId, type TableSize} from '@/engine/table/types';

const SIZE_POINTS = {width: 400, height: 234};

function renderShape(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

function renderLine(pathData: string, stroke: string, width: number): string {
  return `<path d="${pathData}" stroke="${stroke}" stroke-width="${width}"/>`;
}

function createSurface(tableSize: TableSize) {
  const viewport = fitViewport(
    tableSize,
    'sideways',
    SIZE_POINTS,
    DIAGRAM_PADDING_POINTS,
  );
  const markup = [
    renderShape(getRailData(viewport), TABLE_COLORS.rail),
    renderShape(getCushionData(viewport), TABLE_COLORS.cushion),
    renderShape(getClothData(viewport), TABLE_COLORS.clothEdge),
    renderLine(getGridData(viewport), TABLE_COLORS.grid, 0.75),
    renderShape(getDiamondsData(viewport), TABLE_COLORS.diamond),
  ].join('');
  return {viewport, markup};
}

const SURFACES = Object.fromEntries(
  TABLE_SIZES.map(tableSize => [tableSize, createSurface(tableSize)]),
);

function getBallShades({cueColor}: PlayerLayout, ballId: BallId) {
  return TABLE_COLORS.balls[getBallColor(ballId, cueColor)];
}

function renderShot(
  layout: PlayerLayout,
  {cueTrail, objectTrails, contacts, routeEndTime}: ShotPlayback,
  viewport: Viewport,
): string {
  const renderTrail = (trail: Trail, width: number) =>
    renderLine(
      getTrailData(trail, 0, routeEndTime, viewport),
      getBallShades(layout, trail.ballId).trail,
      width,
    );
  const ghostBallData = contacts
    .filter(({kind}) => kind === 'ball' || kind === 'point')
    .map(hit => getTableCircleData(hit, BALL_RADIUS_MM[layout.game], viewport))
    .join('');
  return [
    '<g id="shot">',
    ...objectTrails.map(trail => renderTrail(trail, 0.5)),
    renderTrail(cueTrail, 2),
    renderLine(ghostBallData, getBallShades(layout, 'cue').trail, 0.75),
    '</g>',
  ].join('');
}

function renderLabel({kind, text, x, y, width, height}: DiagramLabel): string {
  return [
    `<g class="label ${kind}" transform="translate(${Math.round(x)} ${Math.round(y)})">`,
    `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${height / 2}"/>`,
    `<text y="4">${escapeHtml(text)}</text></g>`,
  ].join('');
}

/** The table and its edge numbers as SVG markup, with the lines and numbers of `shot`. */
export function renderDiagram(
  layout: PlayerLayout,
  shot?: DiagramShot,
): string {
  const {viewport, markup} = SURFACES[layout.tableSize];
  return [
    `<svg viewBox="0 0 ${SIZE_POINTS.width} ${SIZE_POINTS.height}" fill="none" stroke-linejoin="round">`,
    markup,
    shot ? renderShot(layout, shot.playback, viewport) : '',
    ...createDiagramLabels(layout, viewport, shot).map(renderLabel),
    ...layout.balls.map(ball =>
      renderShape(
        getTableCircleData(ball, BALL_RADIUS_MM[layout.game], viewport),
        getBallShades(layout, ball.id).base,
      ),
    ),
    '</svg>',
  ].join('');
}
