import {advice} from './advice';
import {common} from './common';
import {daily} from './daily';
import {drills} from './drills';
import {handicap} from './handicap';
import {layouts} from './layouts';
import {myTable} from './myTable';
import {photo} from './photo';
import {playback} from './playback';
import {practice} from './practice';
import {results} from './results';
import {settings} from './settings';
import {share} from './share';
import {storage} from './storage';
import {table} from './table';

export const en = {
  advice,
  common,
  daily,
  drills,
  handicap,
  layouts,
  myTable,
  photo,
  playback,
  practice,
  results,
  settings,
  share,
  storage,
  table,
};
