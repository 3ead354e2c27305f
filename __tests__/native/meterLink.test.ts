import { PermissionsAndroid, Platform } from 'react-native';

import { DistoLink } from '@/services/meter/DistoLink';
import { radio } from '@/services/meter/radio';

import { scanWith } from '../meter/contract';
import { distoCases } from '../meter/distoCases';
import { plugIntoBlePlx } from '../support/blePlx';

distoCases(radio, plugIntoBlePlx);

test.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('on Android API %i, and not on iOS, a scan asks for %j', async (version, names) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  await scanWith(new DistoLink(radio));
  const asked = jest.mocked(PermissionsAndroid.requestMultiple).mock.calls.flat(2);
  expect(asked).toEqual(Platform.OS === 'android' ? names.map((name) => `android.permission.${name}`) : []);
});
