import uuid from 'react-native-uuid';
import {estimateHandicap} from '@/domain/handicap/estimateHandicap';
import type {GameScore} from '@/domain/handicap/gameScore';
import type {Game} from '@/engine/table/types';
import {handicapChanged} from '../settings/settingsSlice';
import type {AppThunk} from '../store';
import {handicapGamesEntered} from './handicapGamesSlice';

/** Stores `scores` and sets the handicap of `game` from them. */
export function saveHandicapGames(game: Game, scores: GameScore[]): AppThunk {
  return (dispatch, _, clock) => {
    const enteredAt = clock.getNow().toISOString();
    const records = scores.map(score => ({
      id: uuid.v4(),
      game,
      ...score,
      enteredAt,
    }));
    dispatch(handicapGamesEntered({game, records}));
    dispatch(
      handicapChanged({
        game,
        handicap: estimateHandicap(game, scores).handicap,
      }),
    );
  };
}
