import { DEFAULT_KOMI, KOMI_VALUES, type Komi } from '../go/record';
import type { ImportWarning } from './importIssues';
import { convertStonesToPoints, parseDecimal } from './numbers';
import { truncateText } from './text';

/** The Fox server writes komi in hundredths: `650` is 6.5 and `50` is 0.5. */
const HUNDREDTHS_PATTERN = /^-?(?:50|\d{3,})$/;
const MAX_QUOTED_TEXT_LENGTH = 60;

interface ImportedKomi {
  readonly komi: Komi;
  readonly warning: ImportWarning | null;
}

/** Returns the allowed komi nearest to `points`; the default wins a tie. */
function findNearestKomi(points: number): Komi {
  return KOMI_VALUES.reduce(
    (nearest, komi) => (Math.abs(komi - points) < Math.abs(nearest - points) ? komi : nearest),
    DEFAULT_KOMI,
  );
}

/** Maps the text of KM to an allowed komi; `text` is undefined when the file has none. */
export function parseKomi(text: string | undefined): ImportedKomi {
  if (text === undefined) return { komi: DEFAULT_KOMI, warning: null };

  const value = parseDecimal(text);
  if (value === null) {
    const komi = DEFAULT_KOMI;
    const originalText = truncateText(text, MAX_QUOTED_TEXT_LENGTH);
    return { komi, warning: { code: 'komiUnreadable', originalText, komi } };
  }

  const originalKomi = convertStonesToPoints(HUNDREDTHS_PATTERN.test(text) ? value / 100 : value);
  const komi = findNearestKomi(originalKomi);
  if (komi === originalKomi) return { komi, warning: null };
  return { komi, warning: { code: 'komiChanged', originalKomi, komi } };
}
