import { createStore, del, get, keys, set } from 'idb-keyval';

import { KEPT_FOLDER } from './kept-folder';
import { dropScratchFile } from './scratch';

const blobs = createStore(KEPT_FOLDER, 'files');
const urlsInUse = new Map<string, string>();

export async function keepFile(scratchUri: string, folder: string, name: string): Promise<void> {
  await set(`${folder}/${name}`, await (await fetch(scratchUri)).blob(), blobs);
  dropScratchFile(scratchUri);
}

export async function keptFileUri(folder: string, name: string): Promise<string | null> {
  const key = `${folder}/${name}`;
  const blob = await get<Blob>(key, blobs);
  if (!blob) return null;
  const url = urlsInUse.get(key) ?? URL.createObjectURL(blob);
  urlsInUse.set(key, url);
  return url;
}

export async function removeKeptFiles(
  folder: string,
  isUnwanted: (name: string) => boolean,
): Promise<void> {
  for (const key of await keys<string>(blobs)) {
    const [itsFolder, name] = key.split('/');
    if (itsFolder !== folder || !isUnwanted(name)) continue;
    await del(key, blobs);
    URL.revokeObjectURL(urlsInUse.get(key) ?? '');
    urlsInUse.delete(key);
  }
}
