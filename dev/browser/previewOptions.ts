import { DEMO_DIARY_NAMES } from '../demo/demoDiaries';
import { CAMERA_ACCESS_STATES } from './browserScanner';
import { PRODUCT_FAULTS } from './previewProducts';
import { STORAGE_FAULTS } from './storageFaults';

export type PreviewOptions = ReturnType<typeof readPreviewOptions>;

/** Reads the URL parameters that docs/development.md lists. */
export function readPreviewOptions() {
  const params = new URLSearchParams(window.location.search);
  const now = params.get('now');
  return {
    demoName: readChoice(params, 'demo', DEMO_DIARY_NAMES),
    storageFault: readChoice(params, 'storage', STORAGE_FAULTS),
    productFault: readChoice(params, 'products', PRODUCT_FAULTS),
    cameraAccess: readChoice(params, 'camera', CAMERA_ACCESS_STATES) ?? 'undetermined',
    startTime: now === null ? null : new Date(now),
    fontScale: Number(params.get('fontScale') ?? 1),
  };
}

function readChoice<Choice extends string>(
  params: URLSearchParams,
  name: string,
  choices: readonly Choice[],
): Choice | null {
  const value = params.get(name);
  if (value === null) return null;
  const choice = choices.find((candidate) => candidate === value);
  if (!choice)
    throw new Error(`URL parameter ${name}=${value} is not one of ${choices.join(', ')}`);
  return choice;
}
