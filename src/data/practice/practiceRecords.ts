import {z} from 'zod';
import {PATH_TYPES} from '@/engine/notation/types';
import {GAMES} from '@/engine/table/types';

export const sessionSchema = z.object({
  id: z.string(),
  /** The id of a saved layout, `drill:<problem id>` or `daily:<UTC date>`. */
  layoutId: z.string(),
  game: z.enum(GAMES),
  pathType: z.enum(PATH_TYPES),
  /** The route name; absent from format 1. A string, so that the format is independent of the engine's list. */
  shotPattern: z.string().optional(),
  isTwiceAround: z.boolean().optional(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().optional(),
  bestRun: z.int().min(0),
});
export type PracticeSession = z.infer<typeof sessionSchema>;

/** All attempts of the session with this `id`. */
export const sessionAttemptsSchema = z.object({
  id: z.string(),
  groups: z.array(
    z
      .object({
        date: z.iso.date(),
        outcomes: z.string().regex(/^[01]+$/),
        elapsedSeconds: z.array(z.number()),
      })
      .refine(group => group.outcomes.length === group.elapsedSeconds.length),
  ),
});
export type SessionAttempts = z.infer<typeof sessionAttemptsSchema>;

/** The progress of the drill problem with this `id`. Its stars are derived from `bestRun`. */
export const drillRecordSchema = z.object({
  id: z.string(),
  bestRun: z.int().min(1),
});
export type DrillRecord = z.infer<typeof drillRecordSchema>;

/** A date that counts for a streak. */
export const dateRecordSchema = z.object({id: z.iso.date()});
export type DateRecord = z.infer<typeof dateRecordSchema>;
