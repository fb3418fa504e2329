import { Directory, File, Paths } from 'expo-file-system';

// Another app may go on reading a shared file after the share sheet has closed.
const KEEP_MS = 6 * 60 * 60 * 1000;

let count = 0;

/** An empty file in a cache folder of its own. Old ones are cleared on the way. */
export function createScratchFile(name) {
  const root = new Directory(Paths.cache, 'scratch');
  const folder = new Directory(root, `${Date.now()}-${++count}`);
  folder.create({ intermediates: true });
  for (const earlier of root.list()) {
    if (parseInt(earlier.name, 10) < Date.now() - KEEP_MS) earlier.delete();
  }
  // Joining paths leaves [ ] and ^ unescaped, and Android's URI parser throws on them.
  const file = new File(`${folder.uri}${encodeURIComponent(name)}`);
  file.create();
  return file;
}
