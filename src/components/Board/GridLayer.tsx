import { Fragment, memo, type ReactElement } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import { BOARD_SIZE, COLUMN_LABELS } from '../../go/point';
import { BOARD_COLORS, FONTS, useIsDarkTheme } from '../theme';
import { Dots } from './Dots';
import { getLineOffset, GRID_END, GRID_START, VIEW_SIZE } from './geometry';
import { Layer } from './Layer';
import { Wood } from './Wood';

const LINE_OFFSETS = Array.from({ length: BOARD_SIZE }, (_, index) => getLineOffset(index));
const INNER_LINES_PATH = LINE_OFFSETS.slice(1, -1)
  .map((offset) => `M${offset} ${GRID_START}V${GRID_END}M${GRID_START} ${offset}H${GRID_END}`)
  .join('');
const OUTER_LINES_PATH = `M${GRID_START} ${GRID_START}H${GRID_END}V${GRID_END}H${GRID_START}Z`;
const STAR_LINES = [3, 9, 15];
const STAR_POINTS = STAR_LINES.flatMap((x) => STAR_LINES.map((y) => ({ x, y })));

/** Returns slightly curved vertical lines; the sines vary their spacing without a random source. */
function createGrainPath(spacing: number): string {
  return Array.from({ length: Math.ceil(VIEW_SIZE / spacing) }, (_, index) => {
    const x = (index + 0.5 + Math.sin(index * spacing) * 0.45) * spacing;
    const curvature = Math.sin(x / 37) * 4;
    return `M${x.toFixed(1)} 0q${curvature.toFixed(1)} ${VIEW_SIZE / 2} 0 ${VIEW_SIZE}`;
  }).join('');
}

const GRAIN_PATHS = [
  { d: createGrainPath(23), strokeWidth: 3, strokeOpacity: 0.04 },
  { d: createGrainPath(5), strokeWidth: 0.6, strokeOpacity: 0.07 },
  { d: createGrainPath(14), strokeWidth: 0.8, strokeOpacity: 0.11 },
];

/** The wood, lines and star points, shared by the board and its magnifier. */
export const BoardSurface = memo(function BoardSurface(): ReactElement {
  const isDarkTheme = useIsDarkTheme();
  return (
    <>
      <Wood size={VIEW_SIZE} />
      {GRAIN_PATHS.map((path) => (
        <Path key={path.strokeWidth} fill="none" stroke={BOARD_COLORS.grain} {...path} />
      ))}
      {isDarkTheme && (
        <Rect
          width={VIEW_SIZE}
          height={VIEW_SIZE}
          fill={BOARD_COLORS.darkThemeTint}
          fillOpacity={0.2}
        />
      )}
      <Path d={INNER_LINES_PATH} stroke={BOARD_COLORS.grid} strokeWidth={0.6} />
      <Path d={OUTER_LINES_PATH} fill="none" stroke={BOARD_COLORS.grid} strokeWidth={1.2} />
      <Dots points={STAR_POINTS} diameter={4} color={BOARD_COLORS.grid} />
    </>
  );
});

export const GridLayer = memo(function GridLayer(): ReactElement {
  // The tinted wood of the dark theme needs darker coordinates for a contrast of 4.5.
  const coordinateColor = useIsDarkTheme() ? BOARD_COLORS.darkThemeTint : BOARD_COLORS.coordinate;
  return (
    <Layer>
      <BoardSurface />
      <G fill={coordinateColor} fontFamily={FONTS.semiBold} fontSize={8.5} textAnchor="middle">
        {LINE_OFFSETS.map((offset, index) => (
          <Fragment key={offset}>
            <Text x={offset} y={12}>
              {COLUMN_LABELS.charAt(index)}
            </Text>
            <Text x={8.5} y={offset + 3}>
              {BOARD_SIZE - index}
            </Text>
          </Fragment>
        ))}
      </G>
    </Layer>
  );
});
