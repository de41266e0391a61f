import type { View } from 'react-native';

import type { Rect, Size } from '@/collage/model';

export interface KeyValue {
  keys(): Promise<readonly string[]>;
  get(key: string): Promise<string | null>;
  /** Replaces the value whole, or fails and leaves the old one. */
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Each project's private folder, and the cache in which pictures are made. */
export interface Files {
  /** Copies a file into a folder under a name not used before, and returns its URI there. */
  store(uri: string, folder: string, name: string): Promise<string>;
  /** As `store`, but it takes a cached file out of the cache, and replaces one of that name. */
  move(uri: string, folder: string, name: string): Promise<string>;
  /** Where a stored file is today, or null if it is gone. */
  locate(folder: string, name: string): Promise<string | null>;
  /** Where each of a folder's files is today, by name, from one listing. */
  locateAll(folder: string): Promise<Map<string, string>>;
  folders(): Promise<string[]>;
  list(folder: string): Promise<string[]>;
  remove(folder: string, name: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** Gives a cached file the name that the gallery and other apps will see. */
  label(uri: string, name: string): Promise<string>;
  /** Deletes a cached file. Anything outside the cache is left alone. */
  discard(uri: string): Promise<void>;
  clearCache(): Promise<void>;
  /** In bytes; 0 for a file that is gone. */
  size(uri: string): Promise<number>;
  read(uri: string, offset: number, length: number): Promise<Uint8Array>;
  freeBytes(): Promise<number>;
}

export interface PickedPhoto {
  uri: string;
  name: string | null;
  mimeType: string | null;
  /** As the picker reports it: perhaps turned, and null if it could not tell. */
  size: Size | null;
}

export interface Picker {
  requestAccess(): Promise<boolean>;
  hasAccess(): Promise<boolean>;
  /** In the order of picking; empty when cancelled. It may reload the app, so write unsaved work first. */
  pick(limit: number): Promise<PickedPhoto[]>;
  /** For every mount of the app: reloads it if a pick from an earlier mount can no longer answer. */
  recover(): Promise<void>;
}

export type Encoding = { format: 'png' } | { format: 'jpeg'; quality: number };

/** An upright picture in memory. */
export interface Decoded extends Size {
  /** Writes a region, stretched to a size, to a new cached file. */
  cut(region: Rect, size: Size, encoding: Encoding): Promise<string>;
  release(): void;
}

export interface Imaging {
  /** The most pixels that one decode may read. */
  maxPixels(): number;
  /** `longEdge` is the most detail the caller needs. Without it the picture is decoded whole. */
  decode(uri: string, longEdge?: number): Promise<Decoded>;
  /** Lets go of the decoded pictures that are kept in case they are wanted again. */
  freeMemory(): Promise<void>;
  clearCache(): Promise<void>;
}

interface Shot {
  uri: string;
  release(): void;
}

export interface Capture {
  /** A near-lossless JPEG of a view, in physical pixels. */
  take(view: View): Promise<Shot>;
}

export type Destination = 'pictures' | 'photos';

export interface Gallery {
  requestAccess(): Promise<boolean>;
  save(uri: string): Promise<Destination>;
}

export interface System {
  newId(): string;
  now(): Date;
  pulse(): void;
  share(uri: string): Promise<void>;
  openSettings(): Promise<void>;
  announce(text: string): void;
  focus(view: View): void;
  /** Takes over the system's Back, the latest caller first, until the returned function is called. */
  onBack(handler: () => void): () => void;
  /** Reports the app coming to the front or leaving it, until the returned function is called. */
  onAppState(listener: (active: boolean) => void): () => void;
  applyTheme(scheme: 'light' | 'dark', background: string): void;
}

/** All that the app needs from the machine it runs on. An entry point hands it in. */
export interface Services {
  keyValue: KeyValue;
  files: Files;
  picker: Picker;
  imaging: Imaging;
  capture: Capture;
  gallery: Gallery;
  system: System;
}
