import { formatImportError, formatImportWarning } from '../../../src/store/messages/importMessages';

describe('formatImportError', () => {
  it.each([
    [{ code: 'fileTooLarge', byteCount: 3_355_443 }, 'The file is 3.2 MB. The limit is 1 MB.'],
    [
      { code: 'fileTooLarge', byteCount: 1_048_577 },
      'The file is just over 1 MB. The limit is 1 MB.',
    ],
    [{ code: 'notSgf' }, 'This is not an SGF game record.'],
    [
      { code: 'truncatedFile' },
      'The file is cut off. The start or the end of the game is missing.',
    ],
    [{ code: 'unsupportedGame' }, 'This is a record of another game. Only Go can be imported.'],
    [{ code: 'tooManyMoves' }, 'The game is too long. The limit is 1,000 moves.'],
    [{ code: 'invalidMovePoint', moveNumber: 37 }, 'Move 37 is not on the board.'],
    [{ code: 'invalidSetupPoint' }, 'A stone of the starting position is not on the board.'],
  ])('formats %j', (error, message) => {
    expect(formatImportError(error)).toBe(message);
  });

  it.each([
    ['13', 'This is a 13×13 game. Only 19×19 can be imported.'],
    ['11', 'This is an 11×11 game. Only 19×19 can be imported.'],
    ['19:9', 'This is a 19×9 game. Only 19×19 can be imported.'],
    ['large', 'The board size could not be read. Only 19×19 can be imported.'],
  ])('formats the board size %j', (boardSize, message) => {
    expect(formatImportError({ code: 'unsupportedBoardSize', boardSize })).toBe(message);
  });
});

describe('formatImportWarning', () => {
  it.each([
    [
      { code: 'charsetGuessed', charset: 'Big5' },
      'The text was read as Big5, which is a guess. Check the name and notes.',
    ],
    [{ code: 'unreadableText' }, 'Some text could not be read. Check the name and notes.'],
    [
      { code: 'gamesSkipped', gameCount: 1 },
      'Only the first game was kept. 1 other game was skipped.',
    ],
    [
      { code: 'variationsSkipped', variationCount: 12 },
      'Only the main line was kept. 12 variations were skipped.',
    ],
    [
      { code: 'handicapAdded', stoneCount: 5 },
      'The 5 handicap stones were missing and were put on the standard points.',
    ],
    [
      { code: 'setupAfterMove', moveNumber: 80 },
      'The file adds or removes stones after move 80, so the record ends there.',
    ],
    [{ code: 'komiChanged', originalKomi: 0.5, komi: 5.5 }, 'Komi 0.5 was changed to 5.5.'],
    [
      { code: 'komiUnreadable', originalText: 'none', komi: 6.5 },
      'Komi “none” could not be read and was set to 6.5.',
    ],
    [{ code: 'nameTruncated' }, 'The name was cut to 60 characters.'],
    [{ code: 'notesTruncated' }, 'The comments were cut, because notes hold 5,000 characters.'],
  ])('formats %j', (warning, message) => {
    expect(formatImportWarning(warning)).toBe(message);
  });

  it.each([
    ['ko', 0, 'Move 9 retakes a ko at once and was kept as recorded.'],
    ['occupied', 0, 'Move 9 is on an occupied point and was kept as recorded.'],
    [
      'suicide',
      2,
      'Move 9 is a suicide and was kept as recorded. 2 later illegal moves were also kept.',
    ],
  ])('formats an illegal move with reason=%s and laterCount=%i', (reason, laterCount, message) => {
    const warning = { code: 'illegalMove', moveNumber: 9, reason, laterCount };

    expect(formatImportWarning(warning)).toBe(message);
  });
});
