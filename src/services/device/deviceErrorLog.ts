const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;
const SQLITE_CODE_PATTERN = /Error code \d+/;

/** Writes to the system log. An error's message can quote diary text, so it is left out. */
export function logDeviceError(operation: string, error: unknown): void {
  console.warn([`${operation} failed`, ...listErrorDetails(error)].join('\n'));
}

function listErrorDetails(error: unknown): string[] {
  if (!(error instanceof Error)) return [];
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return [
    error.name,
    ...('code' in error ? [String(error.code)] : []),
    ...(error.message.match(SQLITE_CODE_PATTERN) ?? []),
    ...stackLines.filter((line) => STACK_FRAME_PATTERN.test(line)),
    ...[error.cause].flat().flatMap(listErrorDetails),
  ];
}
