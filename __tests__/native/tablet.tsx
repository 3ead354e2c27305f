/** Runs the real app root on the stand-in system, and works it as a finger would. */
import { setAppState, setOnline } from './system';
import '@/services/polyfills/RandomService';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { Root } from '@/app/root';
import { viewLink } from '@/services/raster/viewLink';

import { disk } from '../support/fileSystem';

/** react-native-gesture-handler's codes for raw touches. */
const TOUCH = { down: 1, move: 2, up: 3, cancel: 4 };

configure({ asyncUtilTimeout: 20_000 });

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export function setWindow(width: number, height: number) {
  const size = { width, height, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** A second call kills the app first, with no chance to save. */
export async function launch() {
  if (!screen.isDetached) screen.unmount();
  jest.clearAllTimers();
  // Loading the modules again would take seconds, so the two that hold a run's state are reset.
  viewLink.stop();
  const stores = jest.requireActual('@/store');
  stores.store = stores.makeStore();
  setAppState('active');
  render(<Root />);
  await screen.findByLabelText('New');
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  jest.clearAllMocks();
  disk.wipe();
  await AsyncStorage.clear();
  setOnline(true);
  setWindow(1180, 820);
  await launch();
});

// React Native tells of a prop or a style that it doesn't know only in the console.
const complaints = (['warn', 'error'] as const).map((level) => jest.spyOn(console, level));
afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]));

export const emit = (event: string, value?: object) => act(async () => DeviceEventEmitter.emit(event, value));

export function ancestry(element) {
  return element ? [element, ...ancestry(element.parent)] : [];
}

function touchStarts(element) {
  for (const { type, props } of ancestry(element)) if (typeof type === 'string') act(() => props.onTouchStart?.({}));
}

/** Of two controls with one name, the later lies on top. */
export async function tap(name: string, area: Pick<typeof screen, 'findAllByLabelText'> = screen) {
  const control = (await area.findAllByLabelText(name)).at(-1);
  touchStarts(control);
  if (control.type === 'TextInput') control.parent.instance.focus();
  else fireEvent.press(control);
  await pass(1);
}

export async function typeOnKeypad(text: string, { enter = true } = {}) {
  const keypad = within(await screen.findByTestId('keypad'));
  for (const key of text.match(/mm|cm|./g)) await tap(key, keypad);
  if (enter) await tap('Enter', keypad);
}

/** Sends the canvas's gesture handler one finger's touch, as its native half does. */
export async function touch(type: keyof typeof TOUCH, [x, y]: number[], id = 0) {
  const canvas = screen.getByTestId('plan-canvas');
  const { handlerTag } = ancestry(canvas).find(({ props }) => props.gesture).props.gesture;
  if (type === 'down') touchStarts(canvas);
  const event = { handlerTag, eventType: TOUCH[type], changedTouches: [{ id, x, y, absoluteX: x, absoluteY: y }] };
  await emit('onGestureHandlerEvent', event);
  await pass(1);
}

export async function swipe(from: number[], to: number[]) {
  await touch('down', from);
  await touch('move', to);
  await touch('up', to);
}

export const field = (name: string) => screen.getByTestId(`field-${name}`);

export async function expectTotal(area: string) {
  if (!screen.queryByTestId('area-total')) await tap('Area');
  expect(screen.getByTestId('area-total')).toHaveTextContent(area);
}
