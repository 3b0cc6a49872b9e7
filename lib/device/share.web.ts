import { downloadFile } from './browser-download';
import type { SharedFile } from './share';

/** Most desktop browsers have no share sheet for files, and download instead. */
export async function shareFile({ uri, mimeType, name }: SharedFile): Promise<void> {
  const files = [new File([await (await fetch(uri)).blob()], name, { type: mimeType })];
  if (!navigator.canShare?.({ files })) return downloadFile(uri, name);
  try {
    await navigator.share({ files });
  } catch (error) {
    const wasClosedByUser = (error as DOMException).name === 'AbortError';
    if (!wasClosedByUser) downloadFile(uri, name);
  }
}
