export function downloadFile(uri: string, name: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
