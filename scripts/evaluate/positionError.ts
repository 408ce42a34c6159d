import {quantile} from 'simple-statistics';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {fitShot} from '../fit/fitShot';
import {readTrackedShots} from '../fit/trackedShots';

export function formatPositionErrors(errors: number[]): string {
  const [median, upperQuartile] = quantile(errors, [0.5, 0.75]);
  return `median ${median.toFixed(1)} mm, upper quartile ${upperQuartile.toFixed(1)} mm (${errors.length} shots)`;
}

export async function evaluatePositionError(
  dataDirectory: string,
): Promise<void> {
  const trackedShots = await readTrackedShots(dataDirectory);
  for (const matchId of new Set(trackedShots.map(shot => shot.matchId))) {
    const errors = trackedShots
      .filter(shot => shot.matchId === matchId)
      .map(shot => {
        const {game, tableSize} = shot.layout;
        return fitShot(shot, createTableProfile({game, tableSize})).error;
      });
    console.log(
      `Position error, match ${matchId}: ${formatPositionErrors(errors)}`,
    );
  }
}
