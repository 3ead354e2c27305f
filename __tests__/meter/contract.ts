/** What every MeterLink must do. `setUp` gives a new link, and a way to make its meter measure 3456 mm. */
import type { MeterLink } from '@/types/meter';

/** Everything that the link tells its listeners, in order. */
export function heardFrom(link: MeterLink) {
  const heard: (string | number)[] = [];
  const note = (news) => void heard.push(news);
  const stops = [link.onState(note), link.onReading(note), link.onProblem(note)];
  return { heard, stopListening: () => stops.forEach((stop) => stop()) };
}

export const settle = () => jest.advanceTimersByTimeAsync(20_000);

export async function scanWith(link: MeterLink) {
  const [found] = await Promise.all([link.scan(), settle()]);
  return found;
}

export function meterLinkContract(setUp: () => { link: MeterLink; shoot: () => void }) {
  describe('the MeterLink contract', () => {
    let link: MeterLink, shoot, heard, stopListening;
    const connect = async () => link.connect((await scanWith(link))[0].id);
    const measure = () => (shoot(), settle());

    beforeEach(() => {
      jest.useFakeTimers();
      ({ link, shoot } = setUp());
      ({ heard, stopListening } = heardFrom(link));
    });

    test('a scan names the meter and connects to nothing', async () => {
      expect(await scanWith(link)).toEqual([{ id: expect.any(String), name: expect.stringMatching(/\w/) }]);
      await measure();
      expect([link.state, heard]).toEqual(['disconnected', []]);
    });

    test('a connected meter gives each reading once, in millimetres', async () => {
      await connect();
      await measure();
      expect([link.state, heard]).toEqual(['connected', ['connecting', 'connected', 3456]]);
    });

    test('disconnecting is no problem, stops the readings, and can be undone', async () => {
      await connect();
      link.disconnect();
      await measure();
      await connect();
      await measure();
      expect(heard).toEqual(['connecting', 'connected', 'disconnected', 'connecting', 'connected', 3456]);
    });

    test('an unknown meter is a refusal', async () => {
      await scanWith(link);
      await link.connect('nobody');
      expect([link.state, heard]).toEqual(['disconnected', ['connecting', 'disconnected', 'refused']]);
    });

    test('a listener that has stopped hears nothing', async () => {
      stopListening();
      await connect();
      await measure();
      expect([link.state, heard]).toEqual(['connected', []]);
    });
  });
}
