import type { z } from 'zod';

type Checked = { value: string | null; error: string | undefined };

/** Typed text as the server would store it, or the reason that it would refuse it. */
export function checkedText(field: z.ZodType<string | null | undefined>, typed: string): Checked {
  const { data, error } = field.safeParse(typed);
  return { value: data ?? null, error: error?.issues[0]?.message };
}
