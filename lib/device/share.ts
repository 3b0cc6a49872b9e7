import { shareAsync } from 'expo-sharing';

export type SharedFile = {
  uri: string;
  mimeType: string;
  /** What a browser calls the file; a phone uses the name in `uri`. */
  name: string;
};

/** Opens the system's share sheet. Closing it without sharing is not an error. */
export async function shareFile({ uri, mimeType }: SharedFile): Promise<void> {
  await shareAsync(uri, { mimeType });
}
