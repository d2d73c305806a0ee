import * as fc from 'fast-check';
import { isOnBoard } from '../../src/go/point';
import { getPropertyOptions } from '../support/propertyOptions';
import { importByteString } from './importText';

/** Each character is one byte. */
const SEED_FILES = [
  '(;FF[4]GM[1]CA[UTF-8]SZ[19]KM[650]GN[\xeb\xb0\x94]RE[W+Resign]C[a\\]\\\\];B[pd];W[];B[tt])',
  '(;HA[3]AB[aa:cc][dd]AW[ba]PL[W];AE[bb];W[bb]C[x](;B[ee](;W[ff])(;W[gg]))(;B[hh]))',
  '(TE[\xb9\xd9\xb5\xcf]KO[7,5]PB[Player A]BR[1k]HA[2]RE[B+0.75]\r\n;White[pd];B[pd];AB[aa])',
];
const TOKENS = ['(', ')', '[', ']', ';', '\\', ':', '\0', '(;', 'CA[Big5]', 'AB[', '\xff\xfe'];

const mutationArbitrary = fc.record({
  offset: fc.nat(200),
  deleteCount: fc.nat(4),
  insertion: fc.oneof(
    fc.constantFrom(...TOKENS),
    fc.uint8Array({ maxLength: 4 }).map((bytes) => String.fromCharCode(...bytes)),
  ),
  repeatCount: fc.constantFrom(1, 1, 1, 2, 70),
});

function applyMutation(file, { offset, deleteCount, insertion, repeatCount }) {
  const index = offset % (file.length + 1);
  return file.slice(0, index) + insertion.repeat(repeatCount) + file.slice(index + deleteCount);
}

const mutatedFileArbitrary = fc
  .tuple(
    fc.constantFrom(...SEED_FILES),
    fc.array(mutationArbitrary, { minLength: 1, maxLength: 4 }),
  )
  .map(([file, mutations]) => mutations.reduce(applyMutation, file));

function isStorable({ name, notes, komi, setup, moves }) {
  return (
    /^[^\0]{1,60}$/.test(name) &&
    /^[^\0]{0,5000}$/.test(notes) &&
    [name, notes].every((text) => text.isWellFormed()) &&
    [5.5, 6.5, 7.5].includes(komi) &&
    [...setup, ...moves.filter((move) => move.kind === 'play')].every(isOnBoard)
  );
}

describe('importSgf on damaged files', () => {
  it('returns an error or a storable record for every mutated file', () => {
    const outcomes = new Set();

    fc.assert(
      fc.property(mutatedFileArbitrary, (file) => {
        const result = importByteString(file);
        outcomes.add(result.error?.code ?? 'imported');
        return !result.ok || isStorable(result.record);
      }),
      getPropertyOptions(1000),
    );

    expect([...outcomes]).toEqual(
      expect.arrayContaining(['imported', 'truncatedFile', 'invalidMovePoint']),
    );
  });

  it.each(SEED_FILES)('rejects every proper prefix of seed file %#', (file) => {
    const prefixes = Array.from(file, (_character, length) => file.slice(0, length));

    expect(prefixes.filter((prefix) => importByteString(prefix).ok)).toEqual([]);
  });
});
