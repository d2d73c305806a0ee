import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { tapPoints } from './board';
import { splitTokens } from './notation';
import { advanceTime, renderApp } from './renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getRadio(name) {
  return screen.getByRole('radio', { name });
}

export async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(getButton(name));
    await advanceTime(0);
  }
}

export async function selectRadios(...names) {
  for (const name of names) {
    fireEvent.press(getRadio(name));
    await advanceTime(0);
  }
}

/** Enters moves such as `D4 pass Q16`. */
export async function playMoves(text) {
  for (const token of splitTokens(text)) {
    await (token === 'pass' ? pressButtons('Pass') : tapPoints(token));
  }
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function blurField(label) {
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime(0);
}

/** Chooses an option in the drop-down on Android, or in the wheel's sheet on iOS. */
export async function selectOption(label, optionLabel) {
  if (Platform.OS === 'ios') await pressButtons(label);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(({ props }) => props.accessibilityLabel === label);
  const index = picker.props.children.findIndex(({ props }) => props.label === optionLabel);
  fireEvent(picker, 'valueChange', picker.props.children[index].props.value, index);
  await (Platform.OS === 'ios' ? pressButtons('Done') : advanceTime(0));
}

export async function dragSlider(value) {
  fireEvent(screen.getByLabelText('Move slider'), 'valueChange', value);
  await advanceTime(0);
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function moveAppToBackground() {
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  });
}

export async function saveGameAs(name) {
  await pressButtons('Save');
  await typeText('Name', name);
  await pressButtons('Save');
}

/** Picks `files` on the storage screen and waits until all are imported. */
export async function importFiles(services, files) {
  services.files.pickFiles.mockResolvedValueOnce(files);
  await pressButtons('Import');
  await advanceTime(files.length);
}

/** Returns the accessibility labels of the storage list's rows, in order. */
export function readRowLabels() {
  return screen.queryAllByLabelText(/, \d+ moves?,/).map(({ props }) => props.accessibilityLabel);
}

export async function renderStorage(options) {
  const services = await renderApp(options);
  await pressButtons('Storage');
  return services;
}

/** Renders the app and opens the replay of `options.records[0]`. */
export async function renderReplay(options) {
  const services = await renderStorage(options);
  await pressButtons(options.records[0].name);
  return services;
}
