/** Bluetooth LE on iOS and Android. */
import { fromBase64 } from '@exodus/bytes/base64.js';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleError, BleErrorCode, BleManager, State, type Characteristic } from 'react-native-ble-plx';

import type { FoundMeter, LinkProblem, Radio, RadioChannel, RadioFilter } from '@/types/meter';

import { RadioError } from './RadioError';

const SCAN_MS = 4000;
const CONNECT_MS = 15_000;
const ANDROID_12 = 31;

const STATE_PROBLEMS: Partial<Record<State, LinkProblem>> = {
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
};
const ERROR_PROBLEMS: Partial<Record<BleErrorCode, LinkProblem>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

const ignore = (): void => undefined;

function explain(error: unknown): never {
  const problem = error instanceof BleError && ERROR_PROBLEMS[error.errorCode];
  throw problem ? new RadioError(problem) : error;
}

function valueOf({ value }: Characteristic): DataView {
  const { buffer, byteOffset, byteLength } = fromBase64(value ?? '');
  return new DataView(buffer, byteOffset, byteLength);
}

async function askAndroidPermission(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const wanted = Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const answers = await PermissionsAndroid.requestMultiple(wanted);
  if (wanted.some((name) => answers[name] !== PermissionsAndroid.RESULTS.GRANTED)) throw new RadioError('denied');
}

/** The library keeps one manager. Making it is what asks for permission on iOS, so that waits for the first scan. */
function sharedManager(): BleManager {
  try {
    return new BleManager();
  } catch {
    // Expo Go lacks the native module.
    throw new RadioError('unsupported');
  }
}

/** On iOS the state is unknown until the user has answered. */
function poweredOn(manager: BleManager): Promise<void> {
  return new Promise((resolve, reject) => {
    const watching = manager.onStateChange((state) => {
      const problem = STATE_PROBLEMS[state];
      if (!problem && state !== State.PoweredOn) return;
      watching.remove();
      if (problem) reject(new RadioError(problem));
      else resolve();
    }, true);
  });
}

async function scan({ service, namePrefix }: RadioFilter): Promise<FoundMeter[]> {
  await askAndroidPermission();
  const manager = sharedManager();
  await poweredOn(manager);
  const found = new Map<string, FoundMeter>();
  await new Promise((resolve, reject) => {
    setTimeout(resolve, SCAN_MS);
    // The library filters by service alone, which a meter need not advertise.
    manager
      .startDeviceScan(null, null, (error, device) => {
        if (!device) return reject(error);
        const name = device.localName ?? device.name;
        if (name?.startsWith(namePrefix) || device.serviceUUIDs?.includes(service)) {
          found.set(device.id, { id: device.id, name: name ?? namePrefix });
        }
      })
      .catch(reject);
  }).finally(() => manager.stopDeviceScan().catch(ignore));
  return [...found.values()];
}

async function open(id: string, service: string, onLost: () => void): Promise<RadioChannel> {
  const manager = sharedManager();
  await manager.connectToDevice(id, { timeout: CONNECT_MS });
  const subscriptions = [manager.onDeviceDisconnected(id, onLost)];
  const close = (): void => {
    subscriptions.forEach((subscription) => subscription.remove());
    // Rejects when the device has gone already.
    manager.cancelDeviceConnection(id).catch(ignore);
  };
  await manager.discoverAllServicesAndCharacteristicsForDevice(id).catch((error: unknown) => {
    close();
    throw error;
  });
  return {
    close,
    read: async (characteristic) => valueOf(await manager.readCharacteristicForDevice(id, service, characteristic)),
    watch: async (characteristic, listener) => {
      subscriptions.push(
        manager.monitorCharacteristicForDevice(id, service, characteristic, (_error, changed) =>
          changed ? listener(valueOf(changed)) : onLost(),
        ),
      );
    },
  };
}

export const radio: Radio = {
  scan: (filter) => scan(filter).catch(explain),
  open: (id, service, onLost) => open(id, service, onLost).catch(explain),
};
