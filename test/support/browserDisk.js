/** Runs one request on the preview's file table. */
const onFiles = (page, method, key) =>
  page.evaluate(
    async ([name, argument]) => {
      const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await done(indexedDB.open('dozen-preview'));
      return done(database.transaction('files', 'readwrite').objectStore('files')[name](argument));
    },
    [method, key],
  );

export const storedFiles = (page) => onFiles(page, 'getAllKeys');

export const storedRecords = (page, kind) =>
  page.evaluate(
    (prefix) =>
      Object.keys(localStorage).flatMap((key) =>
        key.startsWith(prefix) ? JSON.parse(localStorage[key]) : [],
      ),
    `dozen/${kind}/`,
  );

export const writeDraft = (page, id, text) =>
  page.evaluate(([key, value]) => localStorage.setItem(key, value), [`dozen/draft/${id}`, text]);

/** Deletes the private copy of a saved draft's first photo. */
export async function loseFirstCopy(page) {
  const [{ id, photos }] = await storedRecords(page, 'draft');
  await onFiles(page, 'delete', [id, photos[0].copyName]);
}

/** Clones the first saved draft, with its thumbnails, until there are `count`. */
export const multiplyDraft = (page, count) =>
  page.evaluate(async (total) => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = Object.keys(localStorage).filter((key) => key.startsWith('dozen/draft/'));
    const draft = JSON.parse(localStorage[keys[0]]);
    const database = await done(indexedDB.open('dozen-preview'));
    const table = database.transaction('files', 'readwrite').objectStore('files');
    const names = draft.photos.map(({ id }) => `${id}-thumb.jpg`);
    const thumbs = await Promise.all(names.map((name) => done(table.get([draft.id, name]))));
    for (let i = keys.length; i < total; i += 1) {
      const id = crypto.randomUUID();
      const updatedAt = new Date(Date.now() - i * 3_600_000).toISOString();
      localStorage[`dozen/draft/${id}`] = JSON.stringify({
        ...draft,
        id,
        name: `Draft ${i}`,
        updatedAt,
      });
      names.forEach((name, index) => table.put(thumbs[index], [id, name]));
    }
    await new Promise((resolve) => (table.transaction.oncomplete = resolve));
  }, count);
