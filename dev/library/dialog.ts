import './library.css';

import { picker } from '@/services/device/picker';
import type { PickedPhoto } from '@/services/types';

import { pickSample, SAMPLES, sketch, type Sample } from './samples';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

/** Stands in for the system's photo picker, and so is built outside the app, as that is. */
export const chooseFromLibrary = (limit: number): Promise<PickedPhoto[]> =>
  new Promise((resolve) => {
    let chosen: Sample[] = [];

    const finish = (photos: Promise<PickedPhoto[]> | PickedPhoto[]): void => {
      resolve(photos);
      dialog.close();
      dialog.remove();
    };
    const toggle = (sample: Sample): void => {
      if (chosen.includes(sample)) chosen = chosen.filter((other) => other !== sample);
      else if (chosen.length < limit) chosen.push(sample);
      refresh();
    };
    const refresh = (): void => {
      for (const [sample, tile] of tiles) {
        const order = chosen.indexOf(sample) + 1;
        tile.ariaChecked = String(order > 0);
        tile.dataset.order = order > 0 ? String(order) : '';
      }
      count.textContent =
        chosen.length > 0 ? `${chosen.length} of ${limit} chosen` : `Choose up to ${limit}`;
      add.textContent = chosen.length > 0 ? `Add ${chosen.length}` : 'Add';
      add.disabled = chosen.length === 0;
    };

    const tiles = new Map(
      SAMPLES.map((sample) => [
        sample,
        element(
          'button',
          { role: 'checkbox', ariaLabel: sample.title, onclick: () => toggle(sample) },
          sketch(sample),
        ),
      ]),
    );
    const count = element('p', { role: 'status' });
    const add = element('button', {
      name: 'add',
      onclick: () => finish(Promise.all(chosen.map(pickSample))),
    });
    const dialog = element(
      'dialog',
      { className: 'library', ariaLabel: 'Photo library', onclose: () => finish([]) },
      element(
        'header',
        {},
        element('div', {}, element('h1', {}, 'Photo library'), count),
        element('button', { onclick: () => finish([]) }, 'Cancel'),
      ),
      element('div', { className: 'photos' }, ...tiles.values()),
      element(
        'footer',
        {},
        element('button', { onclick: () => finish(picker.pick(limit)) }, 'From this computer'),
        add,
      ),
    );

    refresh();
    document.body.append(dialog);
    dialog.showModal();
  });
