/** Stand-ins for what iOS and Android do for the app: its engine, native views, system sheets and events. */
import '../support/hermes';

import { randomFillSync } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { Asset } from 'expo-asset';
import { AppState, DeviceEventEmitter, Linking, NativeModules, TextInput, View } from 'react-native';

import { disk } from '../support/fileSystem';

/** There is no layout engine, so every view has this size. */
const VIEW = { x: 0, y: 0, width: 760, height: 620 };

Object.assign(View.prototype, {
  componentDidMount() {
    this.props.onLayout?.({ nativeEvent: { layout: VIEW }, persist() {} });
  },
  measureLayout: (_parent, found) => found(0, 0, VIEW.width, VIEW.height),
  getBoundingClientRect: () => VIEW,
});

let focused = null;

/** One input has the focus at a time, and hears of it later. */
function moveFocus(to) {
  const from = focused;
  if (from === to) return;
  focused = to;
  setTimeout(() => {
    if (!from?.isGone) from?.props.onBlur?.({});
    if (!to?.isGone) to?.props.onFocus?.({});
  });
}

Object.assign(TextInput.prototype, {
  focus() {
    moveFocus(this);
  },
  blur() {
    if (focused === this) moveFocus(null);
  },
  setSelection() {},
  componentWillUnmount() {
    this.isGone = true;
  },
});

jest
  .mocked(AppState.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(`app-${type}`, listener));

jest
  .mocked(Linking.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));

export function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  DeviceEventEmitter.emit('app-change', state);
}

const network = { type: 'wifi', isConnected: true };
Object.assign(NativeModules.RNCNetInfo, { configure() {}, getCurrentState: async () => network });

export function setOnline(isConnected: boolean) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', Object.assign(network, { isConnected }));
}

export const shareSheet = jest.fn(async (_uri: string, _options: object) => {});
export const printDialog = jest.fn(async (_options: { uri: string }) => {});
export const heicDecoder = jest.fn<Uint8Array, [string]>();
const filePicker = jest.fn();
const photoPicker = jest.fn();

/** What the user will choose in the picker. Returns the address of the picker's copy. */
export function willPick(name: string, bytes: Uint8Array) {
  const uri = `cache/DocumentPicker/${name}`;
  disk.files.set(uri, Uint8Array.from(bytes));
  filePicker.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri }] });
  return uri;
}

export function willPickPhoto(fileName: string, bytes: Uint8Array) {
  const uri = `cache/ImagePicker/${fileName}`;
  disk.files.set(uri, Uint8Array.from(bytes));
  photoPicker.mockResolvedValueOnce({ canceled: false, assets: [{ fileName, uri }] });
  return uri;
}

function manipulate(source: string) {
  const saveAsync = async ({ format }) => {
    const uri = `cache/ImageManipulator/picture.${format}`;
    disk.files.set(uri, Uint8Array.from(heicDecoder(source)));
    return { uri };
  };
  return { release() {}, renderAsync: async () => ({ release() {}, saveAsync }) };
}

Object.assign(globalThis.expo.modules, {
  ExpoSharing: { shareAsync: (uri, options) => shareSheet(uri, options) },
  ExpoPrint: {
    print: (options) => printDialog(options),
    Orientation: { portrait: 'portrait', landscape: 'landscape' },
  },
  ExpoImageManipulator: { manipulate },
  ExponentImagePicker: { launchImageLibraryAsync: (options) => photoPicker(options) },
  ExpoDocumentPicker: { getDocumentAsync: (options) => filePicker(options) },
});

// In development a DOM component is loaded from the bundler.
NativeModules.SourceCode.getConstants = () => ({ scriptURL: 'http://localhost:8081/index.bundle' });
jest.mock('@expo/dom-webview', () => jest.requireActual('./webView'));

const mockFill = randomFillSync;
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => mockFill(bytes) }));

/** Jest gives every bundled file the same number, so each of them is this font. */
const FONT = Uint8Array.from(readFileSync(require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')));

Asset.prototype.downloadAsync = async function () {
  disk.files.set('bundle/font.ttf', FONT);
  return Object.assign(this, { downloaded: true, localUri: 'bundle/font.ttf' });
};
