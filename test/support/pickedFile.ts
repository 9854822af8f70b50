import type { PickedFile } from '@/services/appServices';

export function createPickedFile(text: string): PickedFile {
  return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
}
