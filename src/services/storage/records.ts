import type { Project } from '@/collage/model';
import {
  decodeRecord,
  encodeRecord,
  isProject,
  unopenable,
  type ParsedRecord,
} from '@/collage/record';

import { Failure } from '../failure';
import type { KeyValue } from '../types';

type Kind = 'draft' | 'recovery';

/** The two records a project can have. */
export interface Pair {
  draft: ParsedRecord | null;
  recovery: ParsedRecord | null;
}

/** Projects as keys. There is no index to fall out of step: the keys' prefix is the index. */
export interface Records {
  read(id: string): Promise<Pair>;
  readAll(): Promise<Pair[]>;
  ids(): Promise<string[]>;
  write(kind: Kind, project: Project): Promise<void>;
  erase(kind: Kind, id: string): Promise<void>;
}

const keyOf = (kind: Kind, id: string): string => `dozen/${kind}/${id}`;
const idOf = (key: string): string | undefined =>
  /^dozen\/(?:draft|recovery)\/([\w-]+)$/.exec(key)?.[1];

/** Whether a recovery record was overtaken by a Save that stopped before it could remove it. */
export const isStale = ({ draft, recovery }: Pair): boolean =>
  isProject(draft) && isProject(recovery) && recovery.revision < draft.revision;

/** The project in a record, or the failure that says why there is none. */
export function opened(parsed: ParsedRecord | null): Project {
  if (isProject(parsed)) return parsed;
  throw new Failure(parsed?.problem ?? 'unreadable');
}

export function createRecords(keyValue: KeyValue): Records {
  const readOne = (kind: Kind, id: string): Promise<ParsedRecord | null> =>
    keyValue.get(keyOf(kind, id)).then(
      (text) => (text === null ? null : decodeRecord(id, text)),
      () => unopenable(id, 'unreadable'),
    );

  async function read(id: string): Promise<Pair> {
    return { draft: await readOne('draft', id), recovery: await readOne('recovery', id) };
  }

  const idsIn = (keys: readonly string[]): string[] => [
    ...new Set(keys.flatMap((key) => idOf(key) ?? [])),
  ];

  return {
    read,
    ids: async () => idsIn(await keyValue.keys()),

    async readAll() {
      const keys = await keyValue.keys();
      const listed = new Set(keys);
      const readListed = async (kind: Kind, id: string): Promise<ParsedRecord | null> =>
        listed.has(keyOf(kind, id))
          ? ((await readOne(kind, id)) ?? unopenable(id, 'damaged'))
          : null;
      return Promise.all(
        idsIn(keys).map(async (id) => ({
          draft: await readListed('draft', id),
          recovery: await readListed('recovery', id),
        })),
      );
    },

    async write(kind, project) {
      const text = encodeRecord(project);
      // A record that could not be read back must never replace one that can.
      if (!isProject(decodeRecord(project.id, text))) throw new Error('Refused an invalid record');
      await keyValue.set(keyOf(kind, project.id), text);
    },

    erase: (kind, id) => keyValue.remove(keyOf(kind, id)),
  };
}
