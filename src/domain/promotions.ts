import {z} from 'zod';

const MAX_URL_LENGTH = 2048;
const MAX_ICON_LENGTH = 16_384;
const MAX_LABEL_LENGTH = 200;
const MAX_GAME_COUNT = 50;

// Patterns, because React Native's URL class validates nothing.
const HTTPS_URL = /^https:\/\/[^\s/\\?#@]+([/?#]\S*)?$/;
const PNG_DATA_URL = /^data:image\/png;base64,[A-Za-z0-9+/]+=*$/;

const httpsUrlSchema = z.string().max(MAX_URL_LENGTH).regex(HTTPS_URL);
const iconSchema = httpsUrlSchema.or(
  z.string().max(MAX_ICON_LENGTH).regex(PNG_DATA_URL),
);
const labelSchema = z.string().trim().min(1).max(MAX_LABEL_LENGTH);

export const moreGameSchema = z.object({
  name: labelSchema,
  url: httpsUrlSchema,
  icon: iconSchema.nullable().catch(null),
});
export type MoreGame = z.infer<typeof moreGameSchema>;

/** Drops invalid entries, so that one does not hide the rest. A list with only those is invalid. */
export const moreGamesResponseSchema = z
  .array(moreGameSchema.nullable().catch(null))
  .refine(games => games.length === 0 || games.some(Boolean))
  .transform(games =>
    games.filter(game => game !== null).slice(0, MAX_GAME_COUNT),
  );

export const bannerSchema = z.object({
  text: labelSchema,
  url: httpsUrlSchema,
  icon: moreGameSchema.shape.icon,
});
export type Banner = z.infer<typeof bannerSchema>;
