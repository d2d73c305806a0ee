import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { AppText, MutedSpan } from './AppText';

interface StatusTextProps {
  headline: string;
  detail?: string;
  isError?: boolean;
  style?: StyleProp<TextStyle>;
}

export function StatusText({ headline, detail, isError, style }: StatusTextProps): ReactElement {
  return (
    <AppText variant="controlStrong" color={isError ? 'accent' : 'text'} style={style}>
      {headline}
      {detail !== undefined && <MutedSpan> · {detail}</MutedSpan>}
    </AppText>
  );
}
