/** A stand-in for expo-file-system that follows its native implementations. */

export const contentByUri = new Map<string, Buffer>();
const directoryUris = new Set<string>();

export function resetFileSystem() {
  contentByUri.clear();
  directoryUris.clear();
}

/** Expo Go on Android denies access to its own cache, outside the directories of the project. */
export const DENIED_DIRECTORY_URI = 'file:///expo-go-cache';

export const Paths = { cache: { uri: 'file:///cache' }, availableDiskSpace: Infinity };

class Path {
  uri: string;

  constructor(...segments: (string | { uri: string })[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class Directory extends Path {
  static pickDirectoryAsync = jest.fn();

  /** An Android document provider numbers a duplicate name, and iOS throws. */
  createFile(name: string) {
    let file = new File(this, name);
    if (file.exists && !this.uri.startsWith('content:')) throw new Error(`${name} already exists`);
    for (let copyNumber = 1; file.exists; copyNumber += 1) {
      file = new File(this, name.replace('.', ` (${copyNumber}).`));
    }
    contentByUri.set(file.uri, Buffer.alloc(0));
    return file;
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    directoryUris.add(this.uri);
  }

  delete() {
    if (!directoryUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    for (const uri of contentByUri.keys()) {
      if (uri.startsWith(`${this.uri}/`)) contentByUri.delete(uri);
    }
  }
}

export class File extends Path {
  static pickFileAsync = jest.fn();

  get exists() {
    return contentByUri.has(this.uri) && !this.uri.startsWith(DENIED_DIRECTORY_URI);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} is missing or inaccessible`);
    contentByUri.delete(this.uri);
  }

  get size() {
    return contentByUri.get(this.uri)?.length ?? 0;
  }

  async text() {
    return contentByUri.get(this.uri)!.toString();
  }

  async write(content: Uint8Array | string, { encoding = 'utf8' } = {}) {
    const directoryUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (!directoryUris.has(directoryUri)) throw new Error(`${directoryUri} does not exist`);
    contentByUri.set(this.uri, Buffer.from(content, encoding));
  }

  async copy(destination: File) {
    if (!this.exists) throw new Error(`${this.uri} is missing or inaccessible`);
    if (contentByUri.has(destination.uri)) throw new Error(`${destination.uri} already exists`);
    await destination.write(contentByUri.get(this.uri)!);
  }

  async move(destination: File) {
    await this.copy(destination);
    contentByUri.delete(this.uri);
    this.uri = destination.uri;
  }
}
