import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { VIEW_SIZE } from './geometry';

/** An Svg that covers the board. An Svg repaints whole, so each layer has its own. */
export function Layer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
