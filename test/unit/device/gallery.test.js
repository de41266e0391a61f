import '../../fakes/phone/install';

import { Platform } from 'react-native';

import { gallery } from '@/services/device/gallery';
import { picker } from '@/services/device/picker';

import { phone, resetPhone } from '../../fakes/phone/state';

const CASES = {
  android: [
    [
      'Android 14',
      { api: 34, access: 'none' },
      { picks: true, prompts: 0, place: 'Pictures/Dozen', says: 'pictures' },
    ],
    [
      'Android 10, allowed',
      { api: 29 },
      { picks: true, prompts: 1, place: 'Pictures/Dozen', says: 'pictures' },
    ],
    ['Android 10, denied', { api: 29, access: 'none' }, { picks: false, prompts: 1 }],
  ],
  ios: [
    ['full access', {}, { picks: true, prompts: 1, place: 'Pictures', says: 'pictures' }],
    [
      'limited access',
      { access: 'limited' },
      { picks: true, prompts: 1, place: 'Recents', says: 'photos' },
    ],
    [
      'add-only access',
      { access: 'add-only' },
      { picks: false, prompts: 1, place: 'Recents', says: 'photos' },
    ],
    ['no access', { access: 'none' }, { picks: false, prompts: 1 }],
  ],
};

test.each(CASES[Platform.OS])(
  'picking and saving with %s',
  async (_, state, { picks, prompts, place, says }) => {
    resetPhone(state);
    expect([await picker.requestAccess(), await picker.hasAccess()]).toEqual([picks, picks]);
    expect(await gallery.requestAccess()).toBe(!!place);
    expect(phone.prompts).toBe(prompts);
    if (!place) return;
    expect([await gallery.save('file:///a.jpg'), await gallery.save('file:///b.jpg')]).toEqual([
      says,
      says,
    ]);
    expect(phone.gallery).toEqual([`${place}/a.jpg`, `${place}/b.jpg`]);
    expect(phone.albums.length).toBeLessThanOrEqual(1);
  },
);

if (Platform.OS === 'ios') {
  test('a picture that its album refuses is saved all the same, once', async () => {
    phone.sharedAlbums = ['Pictures'];
    expect(await gallery.save('file:///a.jpg')).toBe('photos');
    expect(phone.gallery).toEqual(['Recents/a.jpg']);
  });
}
