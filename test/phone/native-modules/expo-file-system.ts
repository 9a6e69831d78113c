import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

export const rootDirectory = mkdtempSync(join(tmpdir(), 'bitiki-phone-'));

/** The part of expo-file-system that the app uses, over a temporary directory. */
class Entry {
  constructor(parent, name = '') {
    const uri = parent.uri ?? parent;
    if (!uri.startsWith('file:///')) throw new Error(`URI is not absolute: ${uri}`);
    this.path = join(decodeURI(uri.slice('file://'.length)), name);
  }

  get uri() {
    return `file://${encodeURI(this.path)}`;
  }

  get exists() {
    return existsSync(this.path);
  }

  delete() {
    rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create() {
    mkdirSync(this.path);
  }
}

export class File extends Entry {
  get size() {
    return statSync(this.path).size;
  }

  move(destination) {
    renameSync(this.path, destination.path);
  }

  rename(newName) {
    renameSync(this.path, join(dirname(this.path), newName));
  }

  write(content) {
    writeFileSync(this.path, content);
  }

  async bytes() {
    return new Uint8Array(readFileSync(this.path));
  }
}

export const Paths = { cache: new Directory(`file://${rootDirectory}`) };
