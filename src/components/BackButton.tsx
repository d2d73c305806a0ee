import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ControlText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ChevronLeftIcon } from './icons';

export function BackButton({
  label,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return (
    <Button
      label={label}
      variant="link"
      size="small"
      icon={ChevronLeftIcon}
      iconSize={26}
      onPress={onPress}
      style={styles.button}
    >
      <ControlText variant="body" color="primary">
        {label}
      </ControlText>
    </Button>
  );
}

// The negative margin aligns the chevron's stroke, not its box, with the screen margin.
const styles = StyleSheet.create({ button: { marginLeft: -8, gap: 0 } });
