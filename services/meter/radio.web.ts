/** Web Bluetooth, where the browser has it. The browser lists the devices, and hands over the one that is picked. */
import type { FoundMeter, Radio, RadioChannel, RadioFilter } from '@/types/meter';

import { RadioError } from './RadioError';

const picked = new Map<string, BluetoothDevice>();

async function scan({ service, namePrefix }: RadioFilter): Promise<FoundMeter[]> {
  const { bluetooth } = navigator;
  if (!bluetooth) throw new RadioError('unsupported');
  if (!(await bluetooth.getAvailability())) throw new RadioError('off');
  try {
    const device = await bluetooth.requestDevice({
      filters: [{ services: [service] }, { namePrefix }],
      optionalServices: [service],
    });
    picked.set(device.id, device);
    return [{ id: device.id, name: device.name ?? namePrefix }];
  } catch (error) {
    // The list was closed with nothing picked.
    if ((error as DOMException).name === 'NotFoundError') return [];
    throw new RadioError('denied');
  }
}

async function open(id: string, serviceId: string, onLost: () => void): Promise<RadioChannel> {
  const device = picked.get(id);
  if (!device?.gatt) throw new RadioError('refused');
  const server = await device.gatt.connect();
  const listening = new AbortController();
  const listen = (target: EventTarget, type: string, listener: () => void): void =>
    target.addEventListener(type, listener, { signal: listening.signal });
  const close = (): void => {
    listening.abort();
    server.disconnect();
  };
  listen(device, 'gattserverdisconnected', onLost);
  const service = await server.getPrimaryService(serviceId).catch((error: unknown) => {
    close();
    throw error;
  });
  return {
    close,
    read: async (characteristic) => (await service.getCharacteristic(characteristic)).readValue(),
    watch: async (characteristic, listener) => {
      const source = await service.getCharacteristic(characteristic);
      listen(source, 'characteristicvaluechanged', () => source.value && listener(source.value));
      await source.startNotifications();
    },
  };
}

export const radio: Radio = { scan, open };
