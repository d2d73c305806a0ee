import { Picker } from '@react-native-picker/picker';
import { useMemo, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from './Button';
import { Sheet, SheetHeader } from './overlay/Sheet';
import { DISABLED_OPACITY, FONTS, MIN_TOUCH_SIZE, PRESSED_OPACITY, useColors } from './theme';
import { Touchable } from './Touchable';

interface SelectOption<Value> {
  readonly value: Value;
  readonly label: string;
}

interface OptionPickerProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

interface SelectProps<Value> extends OptionPickerProps<Value> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** The content of the closed control. */
  children: ReactNode;
}

type NativePickerProps = Pick<ComponentProps<typeof Picker>, 'enabled' | 'style'>;

function OptionPicker<Value extends string | number>({
  label,
  options,
  selectedValue,
  onChange,
  ...pickerProps
}: OptionPickerProps<Value> & NativePickerProps): ReactElement {
  const colors = useColors();
  const items = useMemo(
    () =>
      options.map((option) => (
        <Picker.Item
          key={option.value}
          style={{ color: colors.text, backgroundColor: colors.surface }}
          {...option}
        />
      )),
    [options, colors],
  );

  function handleValueChange(_value: Value, index: number): void {
    const option = options[index];
    if (option !== undefined && option.value !== selectedValue) onChange(option.value);
  }

  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={selectedValue}
      onValueChange={handleValueChange}
      itemStyle={{ color: colors.text, fontFamily: FONTS.regular }}
      {...pickerProps}
    >
      {items}
    </Picker>
  );
}

/** Lays a transparent native drop-down over the closed control. */
function DropdownSelect<Value extends string | number>({
  isDisabled = false,
  style,
  children,
  ...pickerProps
}: SelectProps<Value>): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <View
      style={[styles.dropdown, isPressed && styles.pressed, isDisabled && styles.disabled]}
      onTouchStart={() => setIsPressed(true)}
      onTouchEnd={() => setIsPressed(false)}
      onTouchCancel={() => setIsPressed(false)}
    >
      <View aria-hidden style={[styles.closedControl, style]}>
        {children}
      </View>
      <OptionPicker enabled={!isDisabled} style={styles.transparentPicker} {...pickerProps} />
    </View>
  );
}

/** Opens the wheel in a sheet, and reports the value only on Done. */
function WheelSelect<Value extends string | number>({
  label,
  options,
  selectedValue,
  onChange,
  isDisabled,
  style,
  children,
}: SelectProps<Value>): ReactElement {
  const [wheelValue, setWheelValue] = useState<Value | null>(null);

  function handleDone(): void {
    setWheelValue(null);
    if (wheelValue !== null && wheelValue !== selectedValue) onChange(wheelValue);
  }

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={options.find(({ value }) => value === selectedValue)?.label}
        isDisabled={isDisabled}
        onPress={() => setWheelValue(selectedValue)}
        style={[styles.closedControl, style]}
      >
        {children}
      </Touchable>
      <Sheet isOpen={wheelValue !== null} onClose={() => setWheelValue(null)} isContentFixed>
        <SheetHeader title={label} />
        <OptionPicker
          label={label}
          options={options}
          selectedValue={wheelValue ?? selectedValue}
          onChange={setWheelValue}
        />
        <Button label="Done" variant="primary" onPress={handleDone} />
      </Sheet>
    </>
  );
}

export function Select<Value extends string | number>(props: SelectProps<Value>): ReactElement {
  return Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DropdownSelect {...props} />;
}

const styles = StyleSheet.create({
  dropdown: { flexShrink: 1 },
  closedControl: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
  },
  // Android hides a view with opacity 0 from TalkBack.
  transparentPicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.004 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
