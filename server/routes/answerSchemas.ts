import { z } from 'zod';

export const emptyAnswer = z.object({});

export const itemAnswer = (item: z.ZodType): z.ZodObject => z.object({ item });

export const writeAnswer = (item: z.ZodType): z.ZodObject => z.object({ item, conflict: z.boolean() });

export const listAnswerOf = (item: z.ZodType): z.ZodObject =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable(), removedIds: z.array(z.guid()), syncedAt: z.iso.datetime() });
