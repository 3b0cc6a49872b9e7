// Working files, in the cache.
import { Directory, File, Paths } from 'expo-file-system';

const scratchFolder = (): Directory => new Directory(Paths.cache, 'slideshow-work');

export function clearScratchFolder(): void {
  const folder = scratchFolder();
  if (folder.exists) folder.delete();
}

/** Phones only. There is one such folder, so one job runs at a time. */
export function freshScratchFolder(): Directory {
  clearScratchFolder();
  const folder = scratchFolder();
  folder.create();
  return folder;
}

/** Removes a picker's copy of a file. Anything outside the cache is the user's own, and stays. */
export function dropScratchFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
