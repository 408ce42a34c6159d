export const handicap = {};
