import { startPreviewServer } from '../../../scripts/support/previewServer';

export default async function setUpPreview() {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return () => server.stop();
}
