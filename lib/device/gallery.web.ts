import { downloadFile } from './browser-download';
import type { SharedFile } from './share';

export async function saveToGallery({ uri, name }: SharedFile): Promise<'saved' | 'denied'> {
  downloadFile(uri, name);
  return 'saved';
}
