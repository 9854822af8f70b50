export const DURATION_MS = { ring: 400, sheet: 200, fade: 150 } as const;
