/** 0.9 is "90%". */
export function formatScore(score: number): string {
  return `${Math.round(score * 100)}%`;
}
