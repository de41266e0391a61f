import { launch } from '@/app/launch';

import { createWorld } from '../../fakes/world';
import frozen from '../../fixtures/settings-v1.json';

const { version, ...chosen } = frozen;

function worldWith(stored) {
  const world = createWorld();
  world.disk.values.set('dozen/settings', JSON.stringify(stored));
  return { ...world, stored: () => JSON.parse(world.disk.values.get('dozen/settings')) };
}

test(`version ${version} settings open whole`, async () => {
  expect(await worldWith(frozen).storage.loadSettings()).toEqual(chosen);
});

test('an invalid setting falls back to its default, field by field', async () => {
  const { storage } = worldWith({ ...frozen, theme: 'sepia', spacingPx: 99, defaultRows: 4 });
  expect(await storage.loadSettings()).toEqual({
    ...chosen,
    theme: 'light',
    spacingPx: 12,
    defaultRows: 3,
    defaultCols: 3,
  });
});

test('after a failed read the quiz does not run, and nothing is written', async () => {
  const world = worldWith(frozen);
  world.keyValue.get = () => Promise.reject(new Error('Database error'));
  expect(await launch(world)).toEqual([{ name: 'Home' }]);
  await world.settings.getState().change({ theme: 'dark' });
  expect(world.stored()).toEqual(frozen);
});

test("a change that could not be written goes with the next, and a newer version's fields stay", async () => {
  const world = worldWith({ ...frozen, later: true });
  jest.spyOn(world.keyValue, 'set').mockRejectedValueOnce(new Error('database or disk is full'));
  await world.settings.getState().change({ theme: 'dark' });
  await world.settings.getState().change({ spacingPx: 3 });
  expect(world.stored()).toEqual({ ...frozen, later: true, theme: 'dark', spacingPx: 3 });
});
