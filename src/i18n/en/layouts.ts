export const layouts = {};
