import { screen } from '@testing-library/react-native';

import {
  blurField,
  moveAppToBackground,
  pressButtons,
  renderReplay,
  selectOption,
  selectRadios,
  typeText,
} from '../../support/controls';
import { TEN_MOVES } from '../../support/games';
import { createRecord } from '../../support/records';

let services;

function readRecord() {
  return services.recordStore.getRecord('record-1');
}

beforeEach(async () => {
  services = await renderReplay({
    records: [
      createRecord({ moves: TEN_MOVES, result: 'B+0.5', status: 'completed' }),
      createRecord({ id: 'record-2', name: 'Other game' }),
    ],
  });
});

describe('typed notes', () => {
  it.each([
    ['blur', () => blurField('Notes')],
    ['Back', () => pressButtons('Back')],
    ['Storage', () => pressButtons('Storage')],
    ['Copy', () => pressButtons('Copy')],
    ['Export', () => pressButtons('Export')],
    ['Edit in editor', () => pressButtons('Edit in editor')],
    ['quick switch', () => selectOption('Switch record', 'Other game')],
    ['backgrounding', moveAppToBackground],
  ])('are saved to their record on %s', async (_name, triggerSave) => {
    await typeText('Notes', 'Review move 7');
    await triggerSave();

    expect(await readRecord()).toHaveProperty('notes', 'Review move 7');
  });
});

describe('an empty name', () => {
  beforeEach(async () => {
    await typeText('Name', ' ');
    await blurField('Name');
  });

  it('reverts', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Club game');
  });

  it('says why', () => {
    expect(screen.getByText(/^A record needs a name/)).toBeOnTheScreen();
  });
});

describe('a komi change on a half-point result', () => {
  it.each([
    ['Adjust result', 'W+0.5'],
    ['Keep result', 'B+0.5'],
  ])('answered with %s stores %s', async (buttonName, result) => {
    await selectOption('Komi', '7.5');
    await pressButtons(buttonName);

    expect(await readRecord()).toMatchObject({ komi: 7.5, result });
  });
});

describe('a draft linked to the record', () => {
  it('does not revert edited details on Overwrite', async () => {
    await pressButtons('Edit in editor', 'Storage', 'Club game');
    await typeText('Name', 'Final');
    await selectRadios('In progress');
    await selectOption('Komi', '5.5');
    await pressButtons('Adjust result', 'Back', 'Save', 'Overwrite');

    expect(await readRecord()).toMatchObject({
      name: 'Final',
      status: 'in_progress',
      komi: 5.5,
      result: 'B+1.5',
    });
  });
});

describe('leaving when the write fails', () => {
  beforeEach(async () => {
    await typeText('Notes', 'Review move 7');
    services.database.failWrites();
    await pressButtons('Back');
  });

  it('stores the notes on a later attempt after Stay', async () => {
    services.database.clearFailures();
    await pressButtons('Stay', 'Back');

    expect(await readRecord()).toHaveProperty('notes', 'Review move 7');
  });

  it('returns to the editor after Leave', async () => {
    await pressButtons('Leave');

    expect(screen.getByText('New record')).toBeOnTheScreen();
  });
});
