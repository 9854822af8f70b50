import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';

import { PROJECT_DIRECTORY, runExpoCommand } from './expoCli';

export interface PreviewServer {
  url: string;
  stop(): void;
}

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

/**
 * Exports the dev entry for the web, in production mode, and serves it on loopback. If PREVIEW_URL
 * is set, that server is used instead, such as the one that `npm run dev` starts.
 */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop() {} };

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sodiary-preview-'));
  runExpoCommand(
    'cli',
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    DEV_DIRECTORY,
  );
  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      server.closeAllConnections();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
