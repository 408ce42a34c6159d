import {createTableProfile} from '@/engine/physics/tableProfile';
import {fitShot} from '../fit/fitShot';
import {formatPositionErrors} from '../fit/formatPositionErrors';
import {readTrackedShots} from '../fit/trackedShots';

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
