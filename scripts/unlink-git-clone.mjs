// For `npm install --global <git URL>`, npm links the install folder to its temporary clone, unpacks the package
// through that link and then deletes the clone. A real folder in the link's place keeps the package.
import { existsSync, lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

const root = resolve(import.meta.dirname, '..');
const prefix = process.env.npm_config_global_prefix ?? '';
const name = process.env.npm_package_name ?? '';
const installed = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);

const isLinkedHere =
  existsSync(installed) && lstatSync(installed).isSymbolicLink() && realpathSync(installed) === root;
if (isLinkedHere && basename(root).startsWith('git-clone')) {
  unlinkSync(installed);
  mkdirSync(installed);
}
