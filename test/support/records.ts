/** Returns a complete GameRecord with `overrides` applied. */
export function createRecord(overrides = {}) {
  return {
    id: 'record-1',
    name: 'Club game',
    notes: '',
    komi: 6.5,
    status: 'in_progress',
    result: null,
    firstPlayer: 'B',
    setup: [],
    moves: [],
    source: 'created',
    createdAt: '2026-12-12T12:00:00.000Z',
    updatedAt: '2026-12-12T12:00:00.000Z',
    ...overrides,
  };
}
