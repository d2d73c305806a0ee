import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { ControlText } from './AppText';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { createThemedStyles, getSurfaceStyle, RADIUS, type ColorToken } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ToolBarProps {
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ToolBar({ isCompact = false, style, children }: ToolBarProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bar, isCompact && styles.compactBar, style]}>{children}</View>;
}

interface ToolButtonProps extends Pick<TouchableProps, 'label' | 'isDisabled' | 'style'> {
  icon: LucideIcon | ReactElement;
  /** Shorter visible text, for a bar too narrow for `label`. */
  shortLabel?: string;
  color?: ColorToken;
  /** Makes the tool a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function ToolButton({
  icon,
  shortLabel,
  color = 'text',
  isSelected,
  style,
  ...touchableProps
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimary' : color;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.tool, isSelected && styles.selectedTool, style]}
      pressedStyle={isSelected ? undefined : styles.pressedTool}
      {...touchableProps}
    >
      {'props' in icon ? icon : <Icon icon={icon} color={contentColor} />}
      <ControlText variant="small" color={contentColor} adjustsFontSizeToFit>
        {shortLabel ?? touchableProps.label}
      </ControlText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    ...getSurfaceStyle(colors, RADIUS.button),
    flexDirection: 'row',
    minHeight: 60,
    padding: 3,
  },
  compactBar: { minHeight: 52, padding: 2 },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: 10,
  },
  selectedTool: { backgroundColor: colors.primary },
  pressedTool: { backgroundColor: colors.surfaceMuted },
}));
