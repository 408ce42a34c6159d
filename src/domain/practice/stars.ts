/** The run that earns each of a drill's stars. */
export const STAR_RUNS = [1, 3, 5] as const;

export function countStars(bestRun: number): number {
  return STAR_RUNS.filter(run => bestRun >= run).length;
}
