// Files that must outlive a picker's grant and the cache, by folder and name.
import { Directory, File, Paths } from 'expo-file-system';

import { KEPT_FOLDER } from './kept-folder';

const directoryOf = (folder: string): Directory =>
  new Directory(Paths.document, KEPT_FOLDER, folder);

/** Takes over a scratch file, which is gone afterwards. */
export async function keepFile(scratchUri: string, folder: string, name: string): Promise<void> {
  const directory = directoryOf(folder);
  directory.create({ intermediates: true, idempotent: true });
  await new File(scratchUri).move(new File(directory, name));
}

/** Null if the file is gone. The URI is good only until the app is closed. */
export async function keptFileUri(folder: string, name: string): Promise<string | null> {
  const file = new File(directoryOf(folder), name);
  return file.exists ? file.uri : null;
}

export async function removeKeptFiles(
  folder: string,
  isUnwanted: (name: string) => boolean,
): Promise<void> {
  const directory = directoryOf(folder);
  if (!directory.exists) return;
  for (const file of directory.list()) if (isUnwanted(file.name)) file.delete();
  if (directory.list().length === 0) directory.delete();
}
