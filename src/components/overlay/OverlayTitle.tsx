import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../AppText';

/** The heading of a sheet or dialog, announced when it appears. */
export function OverlayTitle({ title }: { title: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <AppText role="heading" variant="title">
      {title}
    </AppText>
  );
}
