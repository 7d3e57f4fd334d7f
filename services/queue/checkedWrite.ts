import { RuleError } from '../../domain/RuleError';
import { definitionOf, requestBodyOf, type Write } from '../../domain/writes';
import { failureText } from '../../locales/en/failures';
import { newId } from '../../utils/newId';

type Parts = { lines?: { id?: string }[]; areas?: { id?: string }[] };

/** The write as the server will read it. Lines and areas get their ids now, so that they are the same on both sides. */
export function checkedWrite(write: Write): Write {
  if (!('body' in write)) return write;
  const { schema, route } = definitionOf(write);
  const { data, error } = schema.safeParse(requestBodyOf(write));
  if (!data) throw new RuleError(error.issues[0]?.path.join('.') ?? '', error.issues[0]?.message ?? failureText.unexpected);
  const { updatedAt: _seen, ...body } = data;
  if (!route.includes(':id')) delete body.id;
  const { lines = [], areas = [] } = body as Parts;
  for (const part of [...lines, ...areas]) part.id ??= newId();
  return { ...write, body } as Write;
}
