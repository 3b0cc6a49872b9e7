// Only ever imported on demand. Its own chunk must share no module with another, or Metro moves
// what they share into the start-up download.
export { registerAacEncoder } from '@mediabunny/aac-encoder';
export * as bunny from 'mediabunny';
