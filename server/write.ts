import { folderArgument } from './folder-argument';
import { writePalanFeed } from './write-feed';

const dir = folderArgument('server/write.ts');
const { first, last } = writePalanFeed(dir, new Date().toISOString().slice(0, 10));
console.log(`Wrote the palan for ${first} to ${last} into ${dir}/palan`);
