/** A DISTO in memory, and Web Bluetooth in front of it. Each function stands alone, so a browser test can inject it. */

export function fakeDisto() {
  const bytes = (hex: string) => Uint8Array.from(hex.match(/\w\w/g) ?? [], (pair) => parseInt(pair, 16));
  const meter = {
    id: 'D4:36:39:00:00:01',
    name: 'DISTO 1234567',
    service: '3ab10100-f831-4395-b29d-570977d5bf94',
    bluetooth: 'on' as 'on' | 'off' | 'denied',
    isInRange: true,
    isLinked: false,
    unit: '00 00',
    indicate: (_value: Uint8Array) => {},
    onDrop: () => {},
    async link() {
      if (!meter.isInRange || meter.isLinked) throw new Error('No connection');
      meter.isLinked = true;
    },
    unlink() {
      if (!meter.isLinked) return;
      meter.isLinked = false;
      meter.onDrop();
    },
    read(service: string, characteristic: string) {
      const isUnit = service === meter.service && characteristic === '3ab10102-f831-4395-b29d-570977d5bf94';
      if (!meter.isLinked || !isUnit) throw new Error('Not readable');
      return bytes(meter.unit);
    },
    subscribe(service: string, characteristic: string, listener: (value: Uint8Array) => void) {
      const isDistance = service === meter.service && characteristic === '3ab10101-f831-4395-b29d-570977d5bf94';
      if (!meter.isLinked || !isDistance) throw new Error('No indications');
      meter.indicate = listener;
    },
    /** 3.456 m by default. */
    shoot(hex = '1B 2F 5D 40') {
      if (meter.isLinked) meter.indicate(bytes(hex));
    },
  };
  return meter;
}

export type FakeDisto = ReturnType<typeof fakeDisto>;

export function fakeWebBluetooth(meter: FakeDisto) {
  const characteristic = (service: string, id: string) => {
    const source = Object.assign(new EventTarget(), {
      readValue: async () => new DataView(meter.read(service, id).buffer),
      startNotifications: async () =>
        meter.subscribe(service, id, ({ buffer }) => {
          Object.assign(source, { value: new DataView(buffer) });
          source.dispatchEvent(new Event('characteristicvaluechanged'));
        }),
    });
    return source;
  };
  const gatt = {
    connect: () => meter.link().then(() => gatt),
    disconnect: meter.unlink,
    getPrimaryService: async (service) => ({ getCharacteristic: async (id) => characteristic(service, id) }),
  };
  const device = Object.assign(new EventTarget(), { id: meter.id, name: meter.name, gatt });
  meter.onDrop = () => device.dispatchEvent(new Event('gattserverdisconnected'));
  return {
    getAvailability: async () => meter.bluetooth !== 'off',
    async requestDevice() {
      if (meter.bluetooth === 'denied') throw new DOMException('Blocked', 'SecurityError');
      if (!meter.isInRange) throw new DOMException('User cancelled the requestDevice() chooser.', 'NotFoundError');
      return device;
    },
  };
}
