/** Animation durations in milliseconds. Reanimated skips them under the reduced motion setting. */
export const DURATION_MS = { fast: 120, normal: 220, slow: 300, progress: 600 };
