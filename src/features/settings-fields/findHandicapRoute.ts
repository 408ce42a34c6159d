import type {Game} from '@/engine/table/types';

/** Without parameters, Find my handicap uses the game of the settings. */
export type FindHandicapRouteParams = {FindHandicap: {game: Game} | undefined};
