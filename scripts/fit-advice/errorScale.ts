import {mean} from 'simple-statistics';
import {minimizeResiduals} from '@/engine/calibration/leastSquares';
import {getTypicalSuccess} from '@/engine/skill/handicapScale';
import {
  predictOptions,
  type ModelParameters,
  type OptionSet,
} from './pathOptions';

function getBestSuccess(
  optionSet: OptionSet,
  parameters: ModelParameters,
): number {
  const [best] = predictOptions(optionSet, parameters).sort(
    (first, second) => second.score - first.score,
  );
  return best?.successEst ?? 0;
}

/** Scales the errors so that rank 1 succeeds as often as players score. Each group has one game and handicap. */
export function fitErrorScale(
  groups: OptionSet[][],
  parameters: ModelParameters,
): ModelParameters {
  const createParameters = ([
    errorScale,
    errorScaleExponent,
    fourBallErrorFactor,
  ]: readonly number[]) => ({
    ...parameters,
    errorScale,
    errorScaleExponent,
    fourBallErrorFactor,
  });
  const initialValues = [1, 1, 1];
  const fit = minimizeResiduals(
    values =>
      groups.map(
        optionSets =>
          mean(
            optionSets.map(optionSet =>
              getBestSuccess(optionSet, createParameters(values)),
            ),
          ) -
          getTypicalSuccess(optionSets[0].layout.game, optionSets[0].handicap),
      ),
    initialValues.map(() => ({minimum: 0.1, maximum: 5, scale: 0.05})),
    initialValues,
  );
  return createParameters(fit.values);
}
