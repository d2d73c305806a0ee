import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '../../go/types';
import { getLineOffset, STONE_RADIUS } from './geometry';

interface PointAnchorProps {
  point: Point;
  /** Pixels per view unit. */
  scale: number;
  children: ReactNode;
}

/** Positions a stone-sized view on `point` with a transform, so no layer repaints. */
export function PointAnchor({ point, scale, children }: PointAnchorProps): ReactElement {
  const transform = [
    { translateX: (getLineOffset(point.x) - STONE_RADIUS) * scale },
    { translateY: (getLineOffset(point.y) - STONE_RADIUS) * scale },
  ];
  return <View style={[styles.anchor, { transform }]}>{children}</View>;
}

const styles = StyleSheet.create({ anchor: { position: 'absolute', left: 0, top: 0 } });
