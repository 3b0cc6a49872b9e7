import { refuse } from '../problems';

export function loadCodecs(): Promise<typeof import('./codecs')> {
  return import('./codecs').catch(() => refuse('needs-network'));
}
