import { memo, useId, type ReactElement } from 'react';

import { decodeCell } from '../../go/grid';
import { BOARD_SIZE } from '../../go/point';
import { listStones, type BoardPosition } from '../../go/position';
import { Layer } from './Layer';
import { StoneDefinitions, StoneShadows, StoneShape } from './StoneShape';

interface StoneRowProps {
  definitionsId: string;
  /** One digit per cell. A string compares by value, so an unchanged row does not re-render. */
  cells: string;
  y: number;
}

const StoneRow = memo(function StoneRow({
  definitionsId,
  cells,
  y,
}: StoneRowProps): (ReactElement | null)[] {
  return Array.from(cells, (cell, x) => {
    const color = decodeCell(Number(cell));
    return color && <StoneShape key={x} definitionsId={definitionsId} color={color} x={x} y={y} />;
  });
});

/** One memoised element per stone, so a move re-renders only the stones that changed. */
export const StoneLayer = memo(function StoneLayer({
  position,
}: {
  position: BoardPosition;
}): ReactElement {
  const definitionsId = useId();
  const cells = position.grid.join('');
  return (
    <Layer>
      <StoneDefinitions id={definitionsId} />
      <StoneShadows points={listStones(position)} />
      {Array.from({ length: BOARD_SIZE }, (_, y) => (
        <StoneRow
          key={y}
          definitionsId={definitionsId}
          cells={cells.slice(y * BOARD_SIZE, (y + 1) * BOARD_SIZE)}
          y={y}
        />
      ))}
    </Layer>
  );
});
