import { z } from 'zod';

export const emptyAnswer = z.object({});

export const itemAnswer = (item: z.ZodType): z.ZodObject => z.object({ item });

export const listAnswerOf = (item: z.ZodType): z.ZodObject =>
  z.object({
    items: z.array(item),
    nextCursor: z.string().nullable(),
    removedIds: z.array(z.guid()),
    syncedAt: z.iso.datetime(),
    isStale: z.literal(true).optional().describe('Changes since `updatedSince` may be missing. Read the list again without it'),
  });
