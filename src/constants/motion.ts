export const DURATION_MS = { ring: 400, sheet: 150, fade: 150 } as const;
