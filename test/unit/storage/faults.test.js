import { changeFit } from '@/collage/edits';
import { fileNamesOf } from '@/services/storage/tidy';

import { copyOf, JPEG, mountFaulty, pathsUnder } from '../../fakes/disk';
import { createWorld } from '../../fakes/world';

/** Each does its job the way the app does, and calls `begin` where faults are to start. */
const JOBS = {
  import: inEditor(async (world, session, begin) => {
    begin();
    const skipped = await session.importPhotos(world.picked(2));
    if (skipped.length > 0) throw skipped[0].failure;
    await session.save('Trip');
  }),
  save: inEditor(async (world, session, begin) => {
    await session.importPhotos(world.picked(2));
    await session.flush();
    session.removePhoto(session.state().saved.photos[0].id);
    session.edit(changeFit('fill'));
    begin();
    await session.save('Trip');
  }),
  'first save': async (world, draft, begin) => {
    const session = world.edit();
    await session.importPhotos(world.picked(1));
    begin();
    await session.save('Trip').finally(session.close);
  },
  rename: onHome((library, id) => library.rename(id, 'Tour')),
  duplicate: onHome((library, id) => library.duplicate(id)),
  delete: onHome((library, id) => library.remove(id)),
};

function inEditor(job) {
  return async (world, draft, begin) => {
    const session = await world.reopen(draft);
    await job(world, session, begin).finally(session.close);
  };
}

function onHome(job) {
  return (world, draft, begin) => {
    begin();
    return job(world.library.getState(), draft.id);
  };
}

/** Starts the app again, and checks that the disk holds the files of its projects, whole, and no others. */
async function restart(disk) {
  const { storage } = createWorld(disk);
  await storage.tidy();
  const { drafts, recoveries } = await storage.list();
  const projects = [...drafts, ...recoveries.map(({ project }) => project)];
  const needed = projects.flatMap((project) =>
    fileNamesOf(project).map((name) => `documents/${project.id}/${name}`),
  );
  expect(new Set(disk.files.keys())).toEqual(new Set(needed));
  for (const uri of pathsUnder(disk, 'documents')) expect(disk.files.get(uri).bytes).toEqual(JPEG);
  return drafts.map(({ name, photos, collage }) => ({
    name,
    photos: photos.length,
    fit: collage.fit,
    cells: collage.cells.map((cell) => photos.findIndex(({ id }) => id === cell?.photoId)),
  }));
}

describe.each(['crash', 'full'])('with a %s at every call', (kind) => {
  test.each(Object.keys(JOBS))(
    '%s leaves each draft wholly old or wholly new, and nothing stray',
    async (name) => {
      const origin = createWorld();
      await origin.saveDraft('Bystander');
      const draft = await origin.saveDraft('Trip');

      async function attempt(at) {
        const disk = copyOf(origin.disk);
        const fault = { kind, at: Infinity, calls: 0 };
        const begin = () => Object.assign(fault, { at, calls: 0 });
        const error = await JOBS[name](
          createWorld(disk, mountFaulty(disk, fault)),
          draft,
          begin,
        ).then(
          () => null,
          (thrown) => thrown,
        );
        return { error, calls: fault.calls, drafts: await restart(disk) };
      }

      const before = await restart(copyOf(origin.disk));
      const unharmed = await attempt(Infinity);
      expect(unharmed.drafts).not.toEqual(before);

      for (let at = 1; at <= unharmed.calls; at += 1) {
        const { error, drafts } = await attempt(at);
        expect(drafts).toEqual(error ? before : unharmed.drafts);
        if (error && kind === 'full') expect(error.message).toBe('Not enough storage');
      }
    },
  );
});
