// Plain JavaScript: it runs at install. When this package is installed from its tarball into
// another project, the library lies in that project's node_modules and not in ours.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const project = path.resolve(require.resolve('ffmpeg-kit-react-native/package.json'), '../../..');
const patches = path.relative(project, path.join(__dirname, '../patches'));

execFileSync(
  process.execPath,
  [require.resolve('patch-package'), '--patch-dir', patches, '--error-on-fail'],
  { cwd: project, stdio: 'inherit' },
);
