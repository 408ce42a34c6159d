import type {TableProfile} from '../physics/tableProfile';
import {createSearchContext, type SearchContext} from '../search/searchContext';
import {getCanonicalImage, type Mirror} from '../table/mirror';
import type {TableLayout} from '../table/types';

/** A layout on one table, for one player. */
export interface PlayerRequest {
  layout: TableLayout;
  profile: TableProfile;
  /** On the scale of the layout's game. */
  handicap: number;
}

/** Searches the layout's canonical image, so that mirrored layouts have mirrored advice. */
export interface PlayerContext extends SearchContext {
  readonly handicap: number;
  readonly requestedLayout: TableLayout;
  /** Converts between `layout` and `requestedLayout`. */
  readonly mirror: Mirror;
}

export function createPlayerContext({
  layout,
  profile,
  handicap,
}: PlayerRequest): PlayerContext {
  const image = getCanonicalImage(layout);
  return Object.assign(createSearchContext(image.layout, profile), {
    handicap,
    requestedLayout: layout,
    mirror: image.mirror,
  });
}
