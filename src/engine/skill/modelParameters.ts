/** The free parameters of the advice. `npm run fit:advice` estimates those of the first group. */
export const MODEL_PARAMETERS = {
  /** The factor on the execution errors of a 3-Cushion 20. */
  errorScale: 0.65,
  /** The errors fall with this power of the handicap. */
  errorScaleExponent: 0.76,
  /** The errors of a 4-Ball player, relative to those of a 3-Cushion player with the same average. */
  fourBallErrorFactor: 2.49,
  /** Further factors on the errors, for the less practised route classes. */
  routeErrorFactors: {unfamiliar: 1.3, bank: 1.92},

  /** Relative standard deviations of a table's constants about its profile's. */
  tableDeviations: {
    cushionRestitution: 0.02,
    cushionFriction: 0.08,
    slidingFriction: 0.08,
    ballFriction: 0.15,
    rollingDeceleration: 0.08,
  },
  /** The factor on those deviations once the table is calibrated. */
  calibratedDeviationFactor: 0.7,
  /** The factor on the errors of a shot with a raised cue. */
  raisedCueErrorFactor: 1.6,
  /** The factor on a path's score in each difficulty band. */
  bandFactors: {suited: 1, stretch: 0.85, hard: 0.7},
  /** The fraction of success that one unit must gain to be advised, among one route's cue actions. */
  effortCosts: {
    speedLevel: {'3cushion': 0.04, '4ball': 0.08},
    sideTip: 0.03,
    cushionlessSideTip: 0.15,
    lowTip: 0.05,
    extremeTip: 0.1,
  },
};
