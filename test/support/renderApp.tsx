import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { createDraft } from '../../src/store/editor/draft';
import { serializeDraft } from '../../src/store/editor/draftSerialization';
import { createFakeServices } from '../fakes/createFakeServices';
import { createEditorGame } from './editorState';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Runs pending promises, and the timers due within `milliseconds` of the fake clock. */
export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the app on a database that holds `records` and, as the draft, `game`. */
export async function renderApp({ game, records = [], services = createFakeServices() } = {}) {
  for (const record of records) await services.recordStore.saveRecord(record);
  if (game)
    await services.recordStore.saveDraft(serializeDraft(createDraft(createEditorGame(game))));

  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  return services;
}

/** Unmounts the app and renders it again on the same database. */
export async function restartApp(services) {
  screen.unmount();
  await renderApp({ services });
}

export async function readStoredMoves({ recordStore }) {
  return JSON.parse(await recordStore.loadDraft()).game.moves;
}

export async function readSummaries({ recordStore }) {
  return (await recordStore.listRecords()).summaries;
}
