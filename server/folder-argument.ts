/** The folder named on the command line. Without one, prints the usage and exits. */
export function folderArgument(script: string): string {
  const dir = process.argv[2];
  if (dir) return dir;
  console.error(`Usage: tsx ${script} <folder>`);
  process.exit(2);
}
