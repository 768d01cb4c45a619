import * as fs from 'node:fs';
import {basename} from 'node:path';
import {fileURLToPath} from 'node:url';
import type {DeviceFilesOptions} from '../src/platform/deviceFiles';
import type {SqliteDatabaseFileOptions} from '../src/platform/sqliteDatabaseFile';

function resolvePath(pathOrUrl: string): string {
  return pathOrUrl.includes('://') ? fileURLToPath(pathOrUrl) : pathOrUrl;
}

// React Native drops a leading U+FEFF from each string argument of a native module.
function convertToNativeString(text: string): string {
  return text.replace(/^\uFEFF/, '');
}

/** react-native-file-access's iOS behavior, on real files. */
export const nodeFileSystem: DeviceFilesOptions['fileSystem'] & SqliteDatabaseFileOptions['fileSystem'] = {
  appendFile: async (path, data, encoding) =>
    fs.appendFileSync(resolvePath(path), convertToNativeString(data), encoding),
  exists: async path => fs.existsSync(resolvePath(path)),
  ls: async path => fs.readdirSync(resolvePath(path)),
  async mkdir(path) {
    fs.mkdirSync(resolvePath(path), {recursive: true});
    return path;
  },
  async mv(source, target) {
    fs.rmSync(resolvePath(target), {recursive: true, force: true});
    fs.renameSync(resolvePath(source), resolvePath(target));
  },
  readFile: async path => new TextDecoder('utf-8', {fatal: true}).decode(fs.readFileSync(resolvePath(path))),
  async stat(pathOrUrl) {
    const path = resolvePath(pathOrUrl);
    const stats = fs.statSync(path);
    const type = stats.isDirectory() ? 'directory' : 'file';
    return {filename: basename(path), lastModified: stats.mtimeMs, path, size: stats.size, type};
  },
  unlink: async path => fs.rmSync(resolvePath(path), {recursive: true}),
  writeFile: async (path, data, encoding) =>
    fs.writeFileSync(resolvePath(path), convertToNativeString(data), encoding),
};
