/** A stand-in for expo-file-system that follows its native implementations. */

export const contentByUri = new Map<string, Buffer>();
const directoryUris = new Set<string>();

export function resetFileSystem() {
  contentByUri.clear();
  directoryUris.clear();
}

export const Paths = { cache: { uri: 'file:///cache' } };

class Path {
  uri: string;

  constructor(...segments: (string | { uri: string })[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class Directory extends Path {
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

  get size() {
    return contentByUri.get(this.uri)?.length ?? 0;
  }

  async text() {
    return contentByUri.get(this.uri)!.toString();
  }

  async write(content: Uint8Array) {
    const directoryUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (!directoryUris.has(directoryUri)) throw new Error(`${directoryUri} does not exist`);
    contentByUri.set(this.uri, Buffer.from(content));
  }

  async move(destination: File) {
    if (contentByUri.has(destination.uri)) throw new Error(`${destination.uri} already exists`);
    await destination.write(contentByUri.get(this.uri)!);
    contentByUri.delete(this.uri);
    this.uri = destination.uri;
  }
}
