import {sum} from 'simple-statistics';
import {minimizeResiduals} from '@/engine/calibration/leastSquares';
import type {RouteClass} from '@/engine/skill/executionErrors';
import {MODEL_PARAMETERS} from '@/engine/skill/modelParameters';
import {
  predictOptions,
  type ModelParameters,
  type OptionSet,
} from './pathOptions';

export const ROUTE_CLASSES = Object.keys(
  MODEL_PARAMETERS.routeErrorFactors,
) as RouteClass[];

const FOLD_COUNT = 5;
/** The prior standard deviation of a factor's logarithm. */
const LOG_FACTOR_DEVIATION = 0.5;
/** The probability of a choice that the options do not explain. */
const UNEXPLAINED_PROBABILITY = 0.01;

/** A player's choice, with the options that agree with what is known of it. */
export interface Observation extends OptionSet {
  group: string;
  /** What is known: the route played, the routes approved, or only the first ball. */
  kind: 'played' | 'approved' | 'firstBall';
  matches: boolean[];
}

/** A player chooses an option with a probability proportional to its score to the power `sharpness`. */
interface ChoiceModel {
  parameters: ModelParameters;
  sharpness: number;
}

function evaluateChoice(
  observation: Observation,
  {parameters, sharpness}: ChoiceModel,
) {
  const weights = predictOptions(observation, parameters).map(
    ({score}) => score ** sharpness,
  );
  const matchingWeights = weights.filter(
    (_, index) => observation.matches[index],
  );
  const bestWeight = Math.max(...matchingWeights);
  return {
    kind: observation.kind,
    rank:
      bestWeight > 0
        ? 1 + weights.filter(weight => weight > bestWeight).length
        : Infinity,
    loss: -Math.log(
      UNEXPLAINED_PROBABILITY +
        ((1 - 2 * UNEXPLAINED_PROBABILITY) * sum(matchingWeights)) /
          sum(weights),
    ),
  };
}

/** The most likely factors of `routeClasses`, starting from 1. The other classes keep 1. */
export function fitChoiceModel(
  observations: Observation[],
  routeClasses: RouteClass[],
): ChoiceModel {
  function createModel([
    logSharpness,
    ...logFactors
  ]: readonly number[]): ChoiceModel {
    const routeErrorFactors = {...MODEL_PARAMETERS.routeErrorFactors};
    for (const name of ROUTE_CLASSES) {
      routeErrorFactors[name] = Math.exp(
        logFactors[routeClasses.indexOf(name)] ?? 0,
      );
    }
    return {
      parameters: {...MODEL_PARAMETERS, routeErrorFactors},
      sharpness: Math.exp(logSharpness),
    };
  }
  const initialValues = [1, ...routeClasses.map(() => 0)];
  const fit = minimizeResiduals(
    values => {
      const model = createModel(values);
      return [
        ...observations.map(observation =>
          Math.sqrt(2 * evaluateChoice(observation, model).loss),
        ),
        ...values.slice(1).map(value => value / LOG_FACTOR_DEVIATION),
      ];
    },
    initialValues.map(() => ({minimum: -2, maximum: 3, scale: 0.1})),
    initialValues,
  );
  return createModel(fit.values);
}

/** Each observation's loss and rank under a model that was fitted without its match. */
export function crossValidate(
  observations: Observation[],
  routeClasses: RouteClass[],
) {
  const groups = [...new Set(observations.map(({group}) => group))];
  return Array.from({length: FOLD_COUNT}, (_, fold) => {
    const isHeldOut = ({group}: Observation) =>
      groups.indexOf(group) % FOLD_COUNT === fold;
    const model = fitChoiceModel(
      observations.filter(observation => !isHeldOut(observation)),
      routeClasses,
    );
    return observations
      .filter(isHeldOut)
      .map(observation => evaluateChoice(observation, model));
  }).flat();
}
