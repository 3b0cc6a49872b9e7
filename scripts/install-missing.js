// Plain JavaScript: it runs before any package is installed.
const { spawnSync } = require('node:child_process');

const npm = (command, stdio) => spawnSync(`npm ${command}`, { shell: true, stdio }).status;

if (npm('ls --depth=0 --include=dev', 'ignore') !== 0) {
  console.log('Installing packages…');
  process.exitCode = npm('install --include=dev', 'inherit') ?? 1;
}
