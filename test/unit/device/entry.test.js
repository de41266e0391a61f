import '../../fakes/phone/install';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';

import '../../../index';
import { phone } from '../../fakes/phone/state';
import { press, settle } from '../../support/native';

jest.useFakeTimers({ now: new Date(2027, 0, 7, 9, 5) });

test("the phone's entry goes from picking a photo to the gallery and the share sheet", async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(2.625);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const [[App]] = registerRootComponent.mock.calls;
  render(<App />);
  await press('Skip', /^Feed post/);
  phone.picks = [{ width: 4000, height: 3000 }];
  await press('Add photos', 'Photo 1 of 1', /^Cell 3/, 'Export');
  await settle();

  expect(screen.getByText('Saved to Pictures')).toBeOnTheScreen();
  expect(phone.steps.slice(-5)).toEqual([
    'jpeg 1',
    'capture 1',
    'decode 2402×3000',
    'crop 2400×3000',
    'jpeg 0.92',
  ]);
  expect(phone.gallery).toEqual([
    expect.stringMatching(/^Pictures\/(Dozen\/)?grid_20270107_0905\d\d\.jpg$/),
  ]);
  expect([...phone.unreleased]).toEqual([]);

  await press('Share');
  const url = expect.stringMatching(/^file:.*\/Exports\/grid_/);
  expect([shareAsync.mock.calls, share.mock.calls]).toEqual(
    Platform.OS === 'android' ? [[[url, { mimeType: 'image/jpeg' }]], []] : [[], [[{ url }]]],
  );
});
