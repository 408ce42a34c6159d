const MADE = '1';
const MISSED = '0';

interface Attempt {
  made: boolean;
  /** The local date on which it was logged. */
  date: string;
  /** From the start of its session; negative after a clock is set back. */
  elapsedSeconds: number;
}

/** Consecutive attempts of one session that share a local date. */
export interface AttemptGroup {
  date: string;
  /** One character per attempt: 1 is made and 0 is missed. */
  outcomes: string;
  elapsedSeconds: number[];
}

interface RunSummary {
  attemptCount: number;
  currentRun: number;
  bestRun: number;
}

export function appendAttempt(
  groups: readonly AttemptGroup[],
  {made, date, elapsedSeconds}: Attempt,
): AttemptGroup[] {
  const outcome = made ? MADE : MISSED;
  const lastGroup = groups[groups.length - 1];
  if (lastGroup?.date !== date) {
    return [
      ...groups,
      {date, outcomes: outcome, elapsedSeconds: [elapsedSeconds]},
    ];
  }
  return [
    ...groups.slice(0, -1),
    {
      date,
      outcomes: lastGroup.outcomes + outcome,
      elapsedSeconds: [...lastGroup.elapsedSeconds, elapsedSeconds],
    },
  ];
}

export function removeLastAttempt(
  groups: readonly AttemptGroup[],
): AttemptGroup[] {
  const {date, outcomes, elapsedSeconds} = groups[groups.length - 1];
  return [
    ...groups.slice(0, -1),
    {
      date,
      outcomes: outcomes.slice(0, -1),
      elapsedSeconds: elapsedSeconds.slice(0, -1),
    },
  ].filter(group => group.outcomes);
}

export function countMade(outcomes: string): number {
  return outcomes.split(MADE).length - 1;
}

export function summarizeRuns(groups: readonly AttemptGroup[]): RunSummary {
  const outcomes = groups.map(group => group.outcomes).join('');
  const runs = outcomes.split(MISSED).map(run => run.length);
  return {
    attemptCount: outcomes.length,
    currentRun: runs[runs.length - 1],
    bestRun: Math.max(...runs),
  };
}
