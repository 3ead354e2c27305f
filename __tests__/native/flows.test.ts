/** The main jobs, from the app's root down to the native modules. One file, since loading the app takes seconds. */
import { ancestry, emit, expectTotal, field, launch, pass, setWindow, swipe, tap, touch, typeOnKeypad } from './tablet';

import { Buffer } from 'node:buffer';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Modal, PermissionsAndroid, Platform, StyleSheet } from 'react-native';

import { fakeDisto } from '../meter/fakeDisto';
import { blePlx, plugIntoBlePlx } from '../support/blePlx';
import { disk } from '../support/fileSystem';
import { minimalDocument, roomWalls } from '../support/planDocuments';
import { fixture, zipOf } from '../support/plans';
import { heicDecoder, printDialog, setAppState, setOnline, shareSheet, willPick, willPickPhoto } from './system';
import { PICTURES, rasteriser, WebView } from './webView';

async function drawRoom() {
  await tap('New');
  await swipe([200, 150], [480, 380]);
  await typeOnKeypad('4');
  await typeOnKeypad('3');
}

async function restartAndOpen() {
  await launch();
  fireEvent.press(await screen.findByText('1 floor'));
  await screen.findByTestId('plan-canvas');
}

async function sharedFile() {
  await waitFor(() => expect(shareSheet).toHaveBeenCalled());
  const [uri, options] = shareSheet.mock.lastCall;
  shareSheet.mockClear();
  return { uri, ...options, bytes: Buffer.from(disk.files.get(uri)) };
}

const cachedFiles = () => [...disk.files.keys()].filter((uri) => uri.startsWith('cache/'));

test('the app and Expo agree on the platform', () => {
  expect(jest.requireActual('expo-modules-core').Platform.OS).toBe(Platform.OS);
  expect(process.env.EXPO_OS).toBe(Platform.OS);
});

test('a room is drawn, sized and furnished, and is there after a restart', async () => {
  await screen.findByText('No plans yet');
  await drawRoom();
  await expectTotal('12.00 m²');
  await tap('Furniture');
  await tap('Sofa');
  await tap('Width');
  await typeOnKeypad('2100mm');
  await pass(1000);

  await restartAndOpen();
  // The room fills the canvas, and the sofa stands at its top wall.
  await swipe([380, 140], [380, 140]);
  expect(field('width')).toHaveDisplayValue('2.10 m');
  await expectTotal('12.00 m²');
});

test('on a phone, going to the background saves with no timer running', async () => {
  setWindow(390, 844);
  await drawRoom();
  await act(async () => setAppState('background'));
  await restartAndOpen();
  await expectTotal('12.00 m²');
});

test('a swipe that the system cancels, or that a second finger joins, draws nothing', async () => {
  await tap('New');
  await touch('down', [200, 150]);
  await touch('move', [480, 380]);
  await touch('cancel', [480, 380]);

  await touch('down', [200, 150]);
  await touch('move', [480, 380]);
  await touch('down', [100, 100], 1);
  await touch('up', [480, 380]);
  await touch('up', [100, 100], 1);
  expect(screen.getByLabelText('Undo')).toBeDisabled();
  await swipe([200, 150], [480, 380]);
  expect(screen.getByLabelText('Undo')).toBeEnabled();
});

test('a plan with every kind of object is drawn, shared in each format, and printed', async () => {
  willPick('Flat.floorplan', fixture('version-1.floorplan'));
  await tap('Open native file');
  const canvas = await screen.findByTestId('plan-canvas');
  // A browser skips a path that it can't read, but Android's parser throws.
  const paths = canvas.findAllByType('RNSVGPath' as never).map(({ props }) => props.d);
  expect(paths.join('')).toMatch(/^M[MLHVCQAZ\d\s.e-]+$/i);

  await tap('Export');
  await tap('Share');
  const pdf = await sharedFile();
  expect(pdf).toMatchObject({ uri: expect.stringMatching(/\.pdf$/), mimeType: 'application/pdf' });
  expect(pdf.bytes.toString('latin1')).toMatch(/^%PDF-[^]+%%EOF\s*$/);

  // This is how iOS says that its dialog was closed.
  printDialog.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await tap('Print');
  await waitFor(() => expect(printDialog).toHaveBeenCalled());
  expect(disk.files.has(printDialog.mock.lastCall[0].uri)).toBe(true);
  expect(screen.queryByText("Couldn't print")).toBeNull();

  await tap('Native');
  await tap('Share');
  const native = await sharedFile();
  expect(native.uri).toMatch(/\.floorplan$/);

  await tap('JPG');
  await tap('Share');
  expect(await sharedFile()).toMatchObject({ mimeType: 'image/jpeg', bytes: PICTURES.jpg });

  const net = screen.getByText(/m² net$/).children.join('');
  await launch();
  willPick('Sent.floorplan', native.bytes);
  await tap('Open native file');
  await screen.findByText(net);
});

test('a HEIC photo is converted, calibrated and kept, and leaves no copies behind', async () => {
  const picked = willPickPhoto('IMG_0001.HEIC', fixture('imports/photo.heic'));
  const converted = fixture('imports/progressive.jpg');
  heicDecoder.mockReturnValue(converted);
  await tap('Import');
  await tap('Photos');
  await screen.findByTestId('underlay');
  expect(heicDecoder.mock.calls).toEqual([[picked]]);
  expect(rasteriser.mock.calls).toMatchObject([[{ kind: 'image' }, converted]]);
  await swipe([200, 300], [200, 300]);
  await swipe([400, 300], [400, 300]);
  await typeOnKeypad('5');
  await screen.findByText(/^Calibrated/);
  await pass(1000);

  await restartAndOpen();
  const image = (await screen.findByTestId('underlay')).find(({ props }) => props.source?.uri);
  expect(PICTURES.jpg.equals(disk.files.get(image.props.source.uri))).toBe(true);
  expect(cachedFiles()).toEqual([]);
});

test('a large PDF crosses whole to the web view, also after one that ran out of memory', async () => {
  const pdf = Buffer.alloc(1_600_001, '%PDF-1.7 ÿ');
  willPick('Scan.pdf', pdf);
  rasteriser.mockImplementationOnce(() => {
    throw new Error();
  });
  await tap('Import');
  await tap('Files');
  await screen.findByText(/needs more memory/);
  await tap('OK');

  willPick('Scan.pdf', pdf);
  await tap('Import');
  await tap('Files');
  await screen.findByTestId('underlay');
  const [job, source] = rasteriser.mock.lastCall;
  expect([job.kind, source.equals(pdf)]).toEqual(['page', true]);
  await pass(20_000);
  expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
});

test('a purchase, and a backup that was asked for offline, survive a restart', async () => {
  await tap('New');
  await tap('Store');
  await tap('Buy House wiring');
  await screen.findByText('House wiring is yours.');
  act(() => setOnline(false));
  await tap('Settings');
  await tap('Back up now');
  await pass(5000);
  expect(screen.getByTestId('backup-record')).toHaveTextContent(/Pending/);

  await launch();
  await tap('Store');
  await screen.findByLabelText('Buy Crime scene');
  expect(screen.queryByLabelText('Buy House wiring')).toBeNull();
  await tap('Settings');
  expect(screen.getByTestId('backup-record')).toHaveTextContent(/Pending/);
  act(() => setOnline(true));
  await waitFor(() => expect(screen.getByTestId('backup-record')).toHaveTextContent(/Done/));
});

test('Bluetooth is asked for only by Scan, a refusal leads to Settings, and a reading fills the field', async () => {
  const meter = fakeDisto();
  plugIntoBlePlx(meter);
  await drawRoom();
  await tap('Meter');
  expect(blePlx.createClient).not.toHaveBeenCalled();
  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();

  meter.bluetooth = 'denied';
  jest.mocked(Linking.openSettings).mockResolvedValue();
  await tap('Scan');
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  meter.bluetooth = 'on';
  for (const name of ['Scan', meter.name, 'Close', 'Width']) await tap(name);
  await act(async () => meter.shoot());
  expect(field('width')).toHaveDisplayValue('3.456 m');

  // The 3D button opens the Store, and the field that is left behind must take no reading.
  await tap('3D View');
  await act(async () => meter.shoot('D7 A3 80 3F'));
  await tap('Editor');
  await expectTotal('10.37 m²');
});

test("the Editor makes room for the system's keyboard", async () => {
  await tap('New');
  await tap('Furniture');
  await emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates: { screenY: 320 } });
  const around = ancestry(screen.getByLabelText('Search furniture'));
  expect(around.map(({ props }) => StyleSheet.flatten(props.style)?.paddingBottom)).toContain(300);
});

if (Platform.OS === 'android') {
  test('Back puts away the keypad, the selection and the catalog before it leaves the Editor', async () => {
    const afterBack = async () => {
      await emit('hardwareBackPress');
      await pass(500);
      return ['keypad', 'field-width', 'catalog-count', 'plan-canvas'].filter((id) => screen.queryByTestId(id));
    };
    await drawRoom();
    await tap('Width');
    await typeOnKeypad('5', { enter: false });
    expect(await afterBack()).toEqual(['field-width', 'plan-canvas']);
    expect(screen.getByText('15.00 m² net')).toBeOnTheScreen();
    expect(await afterBack()).toEqual(['plan-canvas']);
    await tap('Furniture');
    expect(await afterBack()).toEqual(['plan-canvas']);
    expect(await afterBack()).toEqual([]);
  });
}

describe('a file that another app opens in this one', () => {
  /** iOS leaves a copy in the Inbox. Android lends a stream, often without a name. */
  async function handOver(name: string, bytes: Uint8Array) {
    const url = Platform.OS === 'ios' ? `file:///app/Documents/Inbox/${name}` : 'content://mail/attachments/7';
    disk.files.set(url, Uint8Array.from(bytes));
    await emit('url', { url });
    return url;
  }

  test('a plan file becomes a new plan beside the one being edited, and leaves no copy', async () => {
    await drawRoom();
    const drawing = minimalDocument({ name: 'Sent', walls: roomWalls(5000, 3000) });
    const url = await handOver('Sent.FLOORPLAN', await zipOf({ 'plan.json': JSON.stringify(drawing) }));
    await screen.findByText(/^15.00 m²/);
    await pass(1000);
    expect(disk.files.has(url)).toBe(Platform.OS === 'android');
    expect(cachedFiles()).toEqual([]);
    await tap('Plans');
    expect(await screen.findAllByText('1 floor')).toHaveLength(2);
  });

  test('a PDF too large for one read is imported whole, and a damaged plan file is explained', async () => {
    await handOver('Cut.floorplan', Buffer.from('PK cut short'));
    await screen.findByText(/incomplete, damaged/);
    await tap('OK');
    const pdf = Buffer.alloc(8_500_001, '%PDF-1.7 ÿ');
    await handOver('Scan.pdf', pdf);
    await screen.findByTestId('underlay');
    expect(rasteriser.mock.lastCall[1].equals(pdf)).toBe(true);
  });
});

test('a shared export stays for the receiving app, and is cleared an hour later', async () => {
  await drawRoom();
  for (const name of ['Export', 'Native', 'Share']) await tap(name);
  const { uri } = await sharedFile();
  await act(async () => setAppState('background'));
  expect(cachedFiles()).toEqual([uri]);
  jest.setSystemTime(Date.now() + 61 * 60_000);
  await act(async () => setAppState('active'));
  expect(cachedFiles()).toEqual([]);
});

test('a drag repaints only a small surface, labels are placed by matrices, and Arabic is drawn whole', async () => {
  const note = { kind: 'text', points: [{ x: 1000, y: 1000 }], text: 'غرفة النوم' };
  const drawing = minimalDocument({ name: 'Flat', walls: roomWalls(9000, 7000), notes: [note] });
  willPick('Flat.floorplan', await zipOf({ 'plan.json': JSON.stringify(drawing) }));
  await tap('Open native file');
  const picture = await screen.findByTestId('plan-picture');
  const placed = picture.findAll(({ props }) => props.transform);
  expect(placed.length).toBeGreaterThan(2);
  expect(placed.filter(({ props }) => typeof props.transform === 'string')).toEqual([]);
  const isLetterByLetter = picture.findAll(({ props }) => props.content === note.text).length > 0;
  expect([isLetterByLetter, !!screen.queryByText(note.text)]).toEqual([Platform.OS === 'ios', Platform.OS !== 'ios']);

  await tap('Measure');
  await touch('down', [300, 400]);
  await touch('move', [400, 400]);
  await pass(50);
  const { width, height } = screen.getByTestId('plan-overlay').props;
  expect(width).toBeGreaterThan(100);
  expect(width * height).toBeLessThan((760 * 620) / 6);
});

test('a question is no Modal, over the app or over a sheet, and a prompt keeps clear of the keyboard', async () => {
  await drawRoom();
  fireEvent.press(screen.getByTestId('plan-title'));
  const name = await screen.findByLabelText('Name');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  await emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates: { screenY: 320 } });
  expect(ancestry(name).map(({ props }) => StyleSheet.flatten(props.style)?.paddingBottom)).toContain(300);
  await tap('Cancel');
  expect(field('width').props.disableKeyboardShortcuts).toBe(true);

  plugIntoBlePlx(Object.assign(fakeDisto(), { bluetooth: 'denied' }));
  for (const label of ['Meter', 'Scan']) await tap(label);
  await screen.findByLabelText('Open Settings');
  // Android's Back closes the question first, and leaves the sheet.
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByLabelText('Open Settings')).toBeNull();
  expect(screen.getByLabelText('Scan')).toBeOnTheScreen();
});

test('the second half of a double tap reaches no control, but a tap elsewhere or later does', async () => {
  const root = ancestry(screen.getByLabelText('New')).findLast(({ props }) => props.onStartShouldSetResponderCapture);
  const isSwallowed = (pageX: number) => {
    const event = { nativeEvent: { pageX, pageY: 300 } };
    const swallows = root.props.onStartShouldSetResponderCapture(event);
    act(() => root.props.onTouchEnd(event));
    return swallows;
  };
  expect([isSwallowed(100), isSwallowed(110), isSwallowed(160)]).toEqual([false, true, false]);
  await pass(450);
  expect(isSwallowed(160)).toBe(false);
});
