import { common } from './common';
import { drafts } from './drafts';
import { editor } from './editor';
import { failures } from './failures';
import { settings } from './settings';
import { setup } from './setup';

// Where a string holds a user's text, that text is its only variable, so nothing in it is expanded.
export const en = { ...common, ...failures, ...setup, ...drafts, ...editor, ...settings } as const;
