import { useId, type ReactElement } from 'react';

import { getPointIndex } from '../../go/point';
import type { Stone } from '../../go/types';
import { getLineOffset } from './geometry';
import { StoneDefinitions, StoneShape } from './StoneShape';

/** One memoised element per stone, so a move re-renders only the stones that changed. */
export function Stones({ stones }: { stones: readonly Stone[] }): ReactElement {
  const definitionsId = useId();
  return (
    <>
      <StoneDefinitions id={definitionsId} />
      {stones.map((stone) => (
        <StoneShape
          key={getPointIndex(stone)}
          definitionsId={definitionsId}
          color={stone.color}
          centerX={getLineOffset(stone.x)}
          centerY={getLineOffset(stone.y)}
        />
      ))}
    </>
  );
}
