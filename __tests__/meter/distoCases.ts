/** The DISTO link's cases, run over each radio. `plugIn` puts a fake meter behind the radio. */
import { DistoLink } from '@/services/meter/DistoLink';
import type { Radio } from '@/types/meter';

import { heardFrom, meterLinkContract, scanWith, settle } from './contract';
import { fakeDisto, type FakeDisto } from './fakeDisto';

export function distoCases(radio: Radio, plugIn: (meter: FakeDisto) => void) {
  let meter: FakeDisto, link: DistoLink, heard;

  beforeEach(() => {
    jest.useFakeTimers();
    plugIn((meter = fakeDisto()));
    link = new DistoLink(radio);
    ({ heard } = heardFrom(link));
  });
  afterEach(() => link.disconnect());

  async function connect() {
    await scanWith(link);
    await link.connect(meter.id);
    heard.length = 0;
  }

  meterLinkContract(() => ({ link, shoot: meter.shoot }));

  test('quick shots arrive in order, to the millimetre', async () => {
    await connect();
    meter.unit = '03 00';
    ['CD CC 4C 3D', 'D7 A3 80 3F', '7D FF C7 42'].forEach((payload) => meter.shoot(payload));
    await settle();
    expect(heard).toEqual([50, 1005, 99_999]);
  });

  test.each([
    ['a unit that is not metres', '1B 2F 5D 40', '04 00', 'notMetres'],
    ['a unit code in the high byte', '1B 2F 5D 40', '00 01', 'notMetres'],
    ['a short unit', '1B 2F 5D 40', '00', 'garbled'],
    ['a short payload', '1B 2F 5D', '00 00', 'garbled'],
    ['an empty payload', '', '00 00', 'garbled'],
    ['NaN', '00 00 C0 7F', '00 00', 'garbled'],
    ['infinity', '00 00 80 7F', '00 00', 'garbled'],
    ['zero', '00 00 00 00', '00 00', 'garbled'],
    ['a negative length', '1B 2F 5D C0', '00 00', 'garbled'],
  ])('%s gives no reading, and the next shot works', async (_name, payload, unit, problem) => {
    await connect();
    meter.unit = unit;
    meter.shoot(payload);
    await settle();
    meter.unit = '00 00';
    meter.shoot();
    await settle();
    expect(heard).toEqual([problem, 3456]);
  });

  test('a lost link is told once', async () => {
    await connect();
    meter.shoot();
    meter.unlink();
    await settle();
    expect([link.state, heard]).toEqual(['disconnected', ['disconnected', 'lost']]);
  });

  test.each(['off', 'denied'] as const)('a scan with Bluetooth %s says so', async (bluetooth) => {
    meter.bluetooth = bluetooth;
    expect([await scanWith(link), heard]).toEqual([[], [bluetooth]]);
  });

  test('finding no meter is no problem', async () => {
    meter.isInRange = false;
    expect([await scanWith(link), heard]).toEqual([[], []]);
  });

  test('cancelling while it connects leaves the meter free', async () => {
    await scanWith(link);
    const { link: answer } = meter;
    meter.link = () => (link.disconnect(), answer());
    await link.connect(meter.id);
    await settle();
    expect([meter.isLinked, heard]).toEqual([false, ['connecting', 'disconnected']]);
  });
}
