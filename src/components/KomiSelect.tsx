import type { ReactElement } from 'react';

import { KOMI_VALUES, type Komi } from '../go/record';
import { ControlText } from './AppText';
import { Icon } from './Icon';
import { ChevronDownIcon } from './icons';
import { Select } from './Select';
import { createThemedStyles, getSurfaceStyle, RADIUS, SPACING } from './theme';

const KOMI_OPTIONS = KOMI_VALUES.map((komi) => ({ value: komi, label: String(komi) }));

interface KomiSelectProps {
  komi: Komi;
  isDisabled?: boolean;
  onChange: (komi: Komi) => void;
}

export function KomiSelect({ komi, ...selectProps }: KomiSelectProps): ReactElement {
  const styles = useStyles();
  return (
    <Select
      label="Komi"
      options={KOMI_OPTIONS}
      selectedValue={komi}
      style={styles.select}
      {...selectProps}
    >
      <ControlText variant="controlStrong" isTabular>
        Komi {komi}
      </ControlText>
      <Icon icon={ChevronDownIcon} size={18} />
    </Select>
  );
}

const useStyles = createThemedStyles((colors) => ({
  select: {
    ...getSurfaceStyle(colors, RADIUS.control),
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
}));
