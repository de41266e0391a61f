import { array, assert, asyncProperty, constantFrom, nat, scheduler, tuple } from 'fast-check';

import { layOut } from '@/collage/scene';
import { contentOf } from '@/collage/workspace';
import { ignore } from '@/services/failure';
import { fileNamesOf } from '@/services/storage/tidy';

import { copyOf } from '../../fakes/disk';
import { createWorld } from '../../fakes/world';

jest.useFakeTimers();

const among = (list, number) => list[number % list.length];

/** What should be stored: a draft changes only by a Save that was not taken back before it wrote. */
function createModel(drafts) {
  const model = {
    drafts: new Map(drafts.map((draft) => [draft.id, draft])),
    save: null,
    faults: [],
  };
  model.takeBack = () => {
    if (model.save && !model.save.writing) model.save.takenBack = true;
  };
  return model;
}

const IN_EDITOR = {
  edit: ({ session }, n) => session.swapCells(n % 4, (n + 1) % 4),
  remove: ({ session }, n) =>
    session.removePhoto(among(session.store.getState().workspace.slots, n)?.id),
  import: ({ session, world }, n) => session.importPhotos(world.picked(1 + (n % 3))),
  autoPlace: ({ session }) => session.autoPlace(),
  export({ session: { exporting, store } }) {
    exporting.subscribe(({ captureRequest }) => captureRequest?.onReady('view'));
    return exporting.getState().start(layOut(contentOf(store.getState().workspace), 3000));
  },
  async save({ session, model, tally }) {
    if (session.store.getState().saving) return;
    const save = (model.save = { id: session.projectId });
    const saved = await session.save(session.store.getState().info.name ?? 'New');
    if (!!saved === !!save.takenBack) model.faults.push({ ...save, landed: !!saved });
    if (saved && !save.takenBack) model.drafts.set(saved.id, saved);
    tally[saved ? 'landed' : 'takenBack'] += 1;
  },
  discard({ session, world, model }) {
    model.takeBack();
    return Promise.all([session.discard(), world.sessions.close()]);
  },
  leave({ world, model }) {
    model.takeBack();
    return world.sessions.close();
  },
};

// Each may be refused, when its draft has gone or another has been opened meanwhile.
const ON_HOME = {
  reopen: ({ library }, id) => library.open(id, 'saved'),
  resume: ({ library }, id) => library.open(id, 'unsaved'),
  duplicate: ({ library, model }, id) =>
    library.duplicate(id).then((copy) => model.drafts.set(copy.id, copy)),
  delete: ({ library, model }, id) => library.remove(id).then(() => model.drafts.delete(id)),
};

/** Every call to a service waits for the scheduler, which lets them through in its own order. */
function shuffleServices(world, order, onCall) {
  for (const service of [
    world.keyValue,
    world.files,
    world.imaging,
    world.capture,
    world.gallery,
  ]) {
    for (const [name, call] of Object.entries(service)) {
      if (typeof call !== 'function') continue;
      service[name] = (...input) => {
        onCall(name, ...input);
        return order.schedule(Promise.resolve()).then(() => call(...input));
      };
    }
  }
}

test('in whatever order the services finish, a draft changes only by a Save that was not taken back', async () => {
  const origin = createWorld();
  const drafts = [await origin.saveDraft('One'), await origin.saveDraft('Two')];
  const tally = { landed: 0, takenBack: 0 };

  async function holds(order, steps) {
    const world = createWorld(copyOf(origin.disk));
    const model = createModel(drafts);
    shuffleServices(world, order, (name, key) => {
      if (name === 'set' && key === `dozen/draft/${model.save?.id}`) model.save.writing = true;
    });
    async function letThrough(calls) {
      await jest.advanceTimersByTimeAsync(100);
      for (let call = 0; call < calls && order.count() > 0; call += 1) {
        await order.waitNext(1);
        await jest.advanceTimersByTimeAsync(0);
      }
    }

    for (const [inEditor, onHome, number, calls] of steps) {
      const context = {
        world,
        model,
        tally,
        session: world.sessions.current(),
        library: world.library.getState(),
      };
      if (context.session) void IN_EDITOR[inEditor](context, number);
      else
        ON_HOME[onHome](context, among([...model.drafts.keys()], number) ?? 'gone').catch(ignore);
      await letThrough(calls);
    }
    await letThrough(Infinity);
    void world.sessions.close();
    await letThrough(Infinity);
    jest.clearAllTimers();

    const { storage, disk } = createWorld(world.disk);
    await storage.tidy();
    const stored = await storage.list();
    expect(model.faults).toEqual([]);
    expect(new Map(stored.drafts.map((draft) => [draft.id, draft]))).toEqual(model.drafts);
    const lost = [...stored.drafts, ...stored.recoveries.map(({ project }) => project)].flatMap(
      (project) =>
        fileNamesOf(project).filter((name) => !disk.files.has(`documents/${project.id}/${name}`)),
    );
    expect(lost).toEqual([]);
  }

  const step = tuple(
    constantFrom('save', ...Object.keys(IN_EDITOR)),
    constantFrom('reopen', 'reopen', ...Object.keys(ON_HOME)),
    nat(99),
    constantFrom(0, 0, 1, 2, 4, 8, 40),
  );
  await assert(asyncProperty(scheduler(), array(step, { minLength: 40, maxLength: 60 }), holds), {
    seed: 9,
    numRuns: 150,
    endOnFailure: true,
  });
  expect(Math.min(tally.landed, tally.takenBack)).toBeGreaterThan(20);
});
