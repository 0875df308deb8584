import {createHash} from 'node:crypto';
import {readFileSync, readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';

const NEVER_BUILT =
  /^(\..*|node_modules|testing|ios|vendor|checks|.*\.test\.tsx?)$/;

const sourcesIn = (root, path) =>
  statSync(join(root, path)).isDirectory()
    ? readdirSync(join(root, path))
        .filter(name => !NEVER_BUILT.test(name))
        .sort()
        .flatMap(name => sourcesIn(root, join(path, name)))
    : [path];

/** Changes when a source file is added, removed, renamed or edited. File times mislead after a checkout. */
export const fingerprint = (root, paths) => {
  const hash = createHash('sha256');
  for (const path of paths.flatMap(each => sourcesIn(root, each))) {
    hash.update(`\0${path}\0`).update(readFileSync(join(root, path)));
  }
  return hash.digest('hex');
};
