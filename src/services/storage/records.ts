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
  /** Each draft's name when it was last read or written, which stays taken if a read fails. */
  const names = new Map<string, string | null>();

  async function readOne(kind: Kind, id: string): Promise<ParsedRecord | null> {
    const key = keyOf(kind, id);
    try {
      const text = await keyValue.get(key).catch(() => keyValue.get(key));
      const parsed = text === null ? null : decodeRecord(id, text);
      names.set(key, parsed?.name ?? null);
      return parsed;
    } catch {
      return { ...unopenable(id, 'unreadable'), name: names.get(key) ?? null };
    }
  }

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
      names.set(keyOf(kind, project.id), project.name);
    },

    erase: (kind, id) => keyValue.remove(keyOf(kind, id)),
  };
}
