/** A stand-in for the native half of react-native-ble-plx. The library's own JavaScript runs on top of it. */
import { Buffer } from 'node:buffer';

import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import type { FakeDisto } from '../meter/fakeDisto';

let meter: FakeDisto;
let endMonitor = (_error: Error) => {};

const failure = (errorCode: number) => new Error(JSON.stringify({ errorCode }));
const encoded = (bytes: Uint8Array) => ({ value: Buffer.from(bytes).toString('base64') });
const emit = (event: string, ...values: unknown[]) => DeviceEventEmitter.emit(event, [null, ...values]);

export const blePlx = (NativeModules.BlePlx = {
  ...Object.fromEntries(
    ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'].map((name) => [name, name]),
  ),
  addListener() {},
  removeListeners() {},
  createClient: jest.fn(),
  // Only iOS tells of a refused permission through the state.
  state: async () =>
    ({ on: 'PoweredOn', off: 'PoweredOff', denied: Platform.OS === 'ios' ? 'Unauthorized' : 'PoweredOn' })[
      meter.bluetooth
    ],
  async startDeviceScan() {
    const own = { id: meter.id, name: meter.name };
    const others = [
      { id: 'a', name: 'Headphones' },
      { id: 'b', name: null },
    ];
    [...others, ...(meter.isInRange ? [own, own] : [])].forEach((device) => emit('ScanEvent', device));
  },
  async stopDeviceScan() {},
  isDeviceConnected: async () => meter.isLinked,
  async connectToDevice(id) {
    if (id !== meter.id) throw failure(204);
    await meter.link();
    return { id };
  },
  cancelDeviceConnection: async (id) => (meter.unlink(), { id }),
  discoverAllServicesAndCharacteristicsForDevice: async (id) => ({ id }),
  servicesForDevice: async () => [{ uuid: meter.service }],
  readCharacteristicForDevice: async (_id, service, characteristic) => encoded(meter.read(service, characteristic)),
  monitorCharacteristicForDevice: (_id, service, characteristic, transaction) =>
    new Promise((_resolve, reject) => {
      endMonitor = reject;
      meter.subscribe(service, characteristic, (bytes) => emit('ReadEvent', encoded(bytes), transaction));
    }),
  cancelTransaction: async () => endMonitor(failure(2)),
});

export function plugIntoBlePlx(fake: FakeDisto) {
  meter = fake;
  meter.onDrop = () => {
    emit('DisconnectionEvent', { id: meter.id });
    endMonitor(failure(201));
  };
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockClear()
    .mockImplementation(async (names) =>
      Object.fromEntries(names.map((name) => [name, meter.bluetooth === 'denied' ? 'denied' : 'granted'])),
    );
}
