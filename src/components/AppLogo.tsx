import { useId, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { CELL_SIZE, STONE_RADIUS } from './Board/geometry';
import { StoneDefinitions, StoneShape } from './Board/StoneShape';
import { Wood } from './Board/Wood';
import { BOARD_COLORS, LIGHT_COLORS } from './theme';

const VIEW_SIZE = CELL_SIZE * 3;
const [FIRST_LINE, SECOND_LINE] = [CELL_SIZE, CELL_SIZE * 2];
const GRID_PATH = [FIRST_LINE, SECOND_LINE]
  .map((offset) => `M${offset} 0V${VIEW_SIZE}M0 ${offset}H${VIEW_SIZE}`)
  .join('');

export function AppLogo({ size }: { size: number }): ReactElement {
  const definitionsId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
      <Wood size={VIEW_SIZE} cornerRadius={13} />
      <Path d={GRID_PATH} stroke={BOARD_COLORS.grid} strokeWidth={0.7} />
      <StoneDefinitions id={definitionsId} />
      <StoneShape
        definitionsId={definitionsId}
        color="W"
        centerX={FIRST_LINE}
        centerY={FIRST_LINE}
      />
      <StoneShape
        definitionsId={definitionsId}
        color="B"
        centerX={FIRST_LINE}
        centerY={SECOND_LINE}
      />
      <Circle
        cx={SECOND_LINE}
        cy={FIRST_LINE}
        r={STONE_RADIUS - 0.8}
        fill={LIGHT_COLORS.accentMuted}
        fillOpacity={0.85}
        stroke={BOARD_COLORS.correction}
        strokeWidth={1.3}
        strokeDasharray="2.7 1.83"
      />
    </Svg>
  );
}
