import '../../fakes/phone/install';

import { reloadAppAsync } from 'expo';
// Loaded here, so that the picker of every start shares this test's phone.
import 'expo-image-picker';
import { Platform } from 'react-native';

import { phone } from '../../fakes/phone/state';

let picker;

/** A reload starts JavaScript and the native module afresh. */
function start() {
  Object.assign(phone, { launcher: 'ready', isPickerOpen: false });
  jest.isolateModules(() => ({ picker } = require('@/services/device/picker')));
}

beforeEach(() => {
  reloadAppAsync.mockReset().mockImplementation(async () => start());
  start();
});

test("the picker's limit is passed on, and what it could not read is marked unknown", async () => {
  expect(await picker.pick(12)).toEqual([]);
  phone.picks = [
    { width: 30, height: 40 },
    { width: -1, height: -1, type: null, mimeType: null },
    { width: 1, height: 1 },
  ];
  expect(await picker.pick(2)).toMatchObject([
    { size: { width: 30, height: 40 }, mimeType: 'image/jpeg' },
    { size: null, mimeType: null },
  ]);
});

test('a mount after a pick that has answered reloads nothing', async () => {
  await picker.pick(12);
  await picker.recover();
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('picking works again after a change of settings has recreated the activity', async () => {
    Object.assign(phone, { launcher: 'unregistered', picks: [{ width: 30, height: 40 }] });
    await expect(picker.pick(12)).rejects.toThrow();
    expect(await picker.pick(12)).toHaveLength(1);
  });

  test('picking works again after the activity has died under the picker', async () => {
    Object.assign(phone, { launcher: 'destroyed', picks: [{ width: 30, height: 40 }] });
    void picker.pick(12);
    expect(await picker.pick(12)).toEqual([]);
    await picker.recover();
    expect(await picker.pick(12)).toHaveLength(1);
  });
}
