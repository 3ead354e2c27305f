import { DemoLink } from '@/services/meter/DemoLink';
import { decodeShot } from '@/services/meter/distoProtocol';
import { radio } from '@/services/meter/radio.web';

import { meterLinkContract } from './contract';
import { distoCases } from './distoCases';
import { fakeWebBluetooth } from './fakeDisto';

describe('the demo meter', () => {
  meterLinkContract(() => {
    const link = new DemoLink();
    return { link, shoot: link.shoot };
  });
});

describe('a DISTO on Web Bluetooth', () => {
  distoCases(radio, (meter) =>
    Object.defineProperty(globalThis, 'navigator', {
      configurable: true,
      value: { bluetooth: fakeWebBluetooth(meter) },
    }),
  );
});

test('every millimetre up to 300 m survives the trip through a float32', () => {
  const [distance, metres] = [4, 2].map((size) => new DataView(new ArrayBuffer(size)));
  const wrong = Array.from({ length: 300_000 }, (_, i) => i + 1).filter((mm) => {
    distance.setFloat32(0, mm / 1000, true);
    return decodeShot(distance, metres) !== mm;
  });
  expect(wrong).toEqual([]);
});
