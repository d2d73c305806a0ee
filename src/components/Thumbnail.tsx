import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import { decodeThumbnail } from '../go/thumbnail';
import { FlatStones } from './Board/FlatStones';
import { CELL_SIZE, GRID_END, GRID_START } from './Board/geometry';
import { Wood } from './Board/Wood';

export const THUMBNAIL_SIZE = 64;
/** The same margin on every side, since a thumbnail has no coordinates. */
const THUMBNAIL_VIEW_SIZE = GRID_START + GRID_END;

export const Thumbnail = memo(function Thumbnail({ value }: { value: string }): ReactElement {
  return (
    <Svg
      aria-hidden
      width={THUMBNAIL_SIZE}
      height={THUMBNAIL_SIZE}
      viewBox={`0 0 ${THUMBNAIL_VIEW_SIZE} ${THUMBNAIL_VIEW_SIZE}`}
    >
      <Wood size={THUMBNAIL_VIEW_SIZE} cornerRadius={50} />
      <FlatStones stones={decodeThumbnail(value)} diameter={CELL_SIZE} />
    </Svg>
  );
});
