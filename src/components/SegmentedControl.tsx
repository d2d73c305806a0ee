import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ControlText, MutedSpan } from './AppText';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  detail?: string;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label: groupLabel,
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={groupLabel} style={styles.track}>
      {segments.map(({ value, label, detail, isDisabled }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            label={detail === undefined ? label : `${label}, ${detail}`}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <ControlText
                variant="controlStrong"
                color={isSelected ? 'text' : 'textMuted'}
                adjustsFontSizeToFit
              >
                {label}
                {detail !== undefined && <MutedSpan> · {detail}</MutedSpan>}
              </ControlText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: 10,
  },
  selectedThumb: { backgroundColor: colors.surface, boxShadow: '0 1px 2px #00000026' },
}));
