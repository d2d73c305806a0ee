export interface ModeControlsProps {
  isCompact: boolean;
  onReset: () => void;
}

/**
 * Widths in the compact layout's bottom row. Pass spans 53% to 70% of it, clear of Cancel, Confirm
 * and Resume, so that a double tap on one of those records no pass.
 */
export const COMPACT_WIDTHS = {
  playingTools: { width: '70%' },
  scoringTools: { width: '52%' },
  correctionExit: { width: '28%' },
} as const;
