import type { SgfNode } from './grammar';
import { parseSimpleText } from './text';

const IDENTIFIERS = [
  'GM',
  'SZ',
  'GN',
  'KM',
  'KO',
  'HA',
  'RE',
  'PB',
  'BR',
  'PW',
  'WR',
  'EV',
  'TE',
  'RO',
  'DT',
  'RD',
  'PC',
] as const;
const IDENTIFIER_SET = new Set<string>(IDENTIFIERS);

type GameInfoIdentifier = (typeof IDENTIFIERS)[number];

/** The first non-blank value on the main line of each property that describes the whole game. */
export type GameInfo = Partial<Record<GameInfoIdentifier, string>>;

function isGameInfoIdentifier(identifier: string): identifier is GameInfoIdentifier {
  return IDENTIFIER_SET.has(identifier);
}

export function readGameInfo(mainLine: readonly SgfNode[]): GameInfo {
  const gameInfo: GameInfo = {};
  for (const node of mainLine) {
    for (const { identifier, value } of node) {
      if (!isGameInfoIdentifier(identifier) || identifier in gameInfo || !value.trim()) continue;
      const text = parseSimpleText(value);
      if (text !== '') gameInfo[identifier] = text;
    }
  }
  return gameInfo;
}

function formatPlayer(name: string | undefined, rank: string | undefined): string | undefined {
  return name !== undefined && rank !== undefined ? `${name} (${rank})` : (name ?? rank);
}

/** Returns the players, event, round, date and place, one a line. */
export function formatGameInfo(gameInfo: GameInfo): string {
  // Some servers write the event in TE and the date in RD. A numeric TE is SGF's tesuji mark.
  const title = /\D/.test(gameInfo.TE ?? '') ? gameInfo.TE : undefined;
  return Object.entries({
    Black: formatPlayer(gameInfo.PB, gameInfo.BR),
    White: formatPlayer(gameInfo.PW, gameInfo.WR),
    Event: gameInfo.EV ?? title,
    Round: gameInfo.RO,
    Date: gameInfo.DT ?? gameInfo.RD,
    Place: gameInfo.PC,
  })
    .filter(([, value]) => value !== undefined)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}
