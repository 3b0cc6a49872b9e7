/** A browser works in memory, and has no such folder. */
export function clearScratchFolder(): void {}

export function dropScratchFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
