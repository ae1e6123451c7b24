/** The share of correct first attempts as a whole percentage, rounded half up. */
export function calculateScorePct(correctCount: number, taskCount: number): number {
  if (taskCount < 1) throw new RangeError(`taskCount must be at least 1, got ${taskCount}`);
  // Multiplying first keeps an exact half exact: 23 / 40 * 100 is 57.49999999999999.
  return Math.round((correctCount * 100) / taskCount);
}
