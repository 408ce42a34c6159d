import {
  completeAnalysis,
  createAnalysis,
  getScore,
  rateShot,
  type Path,
} from '@/engine';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {getErrorSampleSets} from '@/engine/skill/errorSamples';
import {getErrorScale, getRouteClass} from '@/engine/skill/executionErrors';
import type {MODEL_PARAMETERS} from '@/engine/skill/modelParameters';
import {clampValue} from '@/engine/table/clampValue';
import type {TableLayout} from '@/engine/table/types';

export type ModelParameters = typeof MODEL_PARAMETERS;

const OPTION_COUNT = 10;

/** Multiples of the current execution errors at which each option is rated. Each doubles the last. */
const ERROR_FACTORS = [0.5, 1, 2];

/** A distinct path that a player could choose. */
interface PathOption {
  path: Path;
  /** The path and its variants. */
  routes: Path[];
  /** For each of ERROR_FACTORS. */
  successLogits: number[];
}

export interface OptionSet {
  layout: TableLayout;
  handicap: number;
  options: PathOption[];
}

export function createOptionSet(
  layout: TableLayout,
  handicap: number,
): OptionSet {
  const request = {layout, profile: createTableProfile(layout), handicap};
  const selectPaths = (paths: Path[]) =>
    paths.slice(0, OPTION_COUNT).filter(path => !path.variantOfRank);
  const analysis = createAnalysis(request);
  analysis.refinePaths(selectPaths);
  const {paths} = completeAnalysis(analysis);

  function getSuccessLogit(path: Path, factor: number): number {
    const samples = getErrorSampleSets(request.profile).estimation.map(
      ({aim, speed, tipX, tipY, profile}) => ({
        aim: factor * aim,
        speed: factor * speed,
        tipX: factor * tipX,
        tipY: factor * tipY,
        profile,
      }),
    );
    const {successEst} =
      factor === 1 ? path.rating : rateShot(request, path, samples);
    return Math.log(successEst / (1 - successEst));
  }

  const options = selectPaths(paths).map(path => ({
    path,
    routes: paths.filter(
      ({rank, variantOfRank}) => (variantOfRank ?? rank) === path.rank,
    ),
    successLogits: ERROR_FACTORS.map(factor => getSuccessLogit(path, factor)),
  }));
  return {layout, handicap, options};
}

/** The options' successes and scores under other parameters, interpolated and so without simulation. */
export function predictOptions(
  {layout: {game}, handicap, options}: OptionSet,
  parameters: ModelParameters,
) {
  return options.map(({path, successLogits}) => {
    const routeClass = getRouteClass(path);
    const factor =
      getErrorScale(game, handicap, routeClass, parameters) /
      getErrorScale(game, handicap, routeClass);
    const position = Math.log2(factor / ERROR_FACTORS[0]);
    const index = clampValue(Math.floor(position), 0, ERROR_FACTORS.length - 2);
    const logit =
      successLogits[index] +
      (position - index) * (successLogits[index + 1] - successLogits[index]);
    const successEst = 1 / (1 + Math.exp(-logit));
    return {
      successEst,
      score: getScore(game, handicap, {...path.rating, successEst}),
    };
  });
}
