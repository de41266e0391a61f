import { asFailure, Failure, type FailureKind } from './failure';
import type { Encoding, Files } from './types';

/** Free space is reported loosely (reserved blocks, purgeable files), so this much counts as none. */
const RESERVE_BYTES = 30e6;

/** Neither platform has a code for a full disk. These are the texts they pass on. */
const FULL_DISK = /ENOSPC|No space left|enough space|disk is full|Code=640\b|Code=28\b/i;

const LAST_BYTES = { jpeg: [0xff, 0xd9], png: [0xae, 0x42, 0x60, 0x82] };

export async function ensureRoom(files: Files, bytes: number): Promise<void> {
  if ((await files.freeBytes()) < bytes + RESERVE_BYTES) throw new Failure('storageFull');
}

/** Names what went wrong. iOS localises its texts, so free space is checked as well. */
export async function diagnose(
  files: Files,
  error: unknown,
  otherwise?: FailureKind,
): Promise<Failure> {
  const full =
    FULL_DISK.test(String(error)) ||
    (await files.freeBytes().catch(() => Infinity)) < RESERVE_BYTES;
  return asFailure(error, full ? 'storageFull' : otherwise);
}

/** Android's encoders report success for a file that a full disk cut short. */
export async function ensureWhole(
  files: Files,
  uri: string,
  format: Encoding['format'],
): Promise<void> {
  const expected = LAST_BYTES[format];
  const offset = (await files.size(uri)) - expected.length;
  const found = offset > 0 ? await files.read(uri, offset, expected.length) : [];
  if (!expected.every((byte, index) => found[index] === byte)) throw new Failure('storageFull');
}
