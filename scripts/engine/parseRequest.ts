import {z} from 'zod';

const MAXIMUM_VALUE_LENGTH = 80;

function formatValue(value: unknown): string {
  if (value === undefined) {
    return 'missing';
  }
  // JSON.stringify would print the Infinity that 1e999 parses to as null.
  const text =
    typeof value === 'number' ? String(value) : JSON.stringify(value);
  return text.length > MAXIMUM_VALUE_LENGTH
    ? `${text.slice(0, MAXIMUM_VALUE_LENGTH)}…`
    : text;
}

/** Formats a path such as `balls[obj1].x`. An element is named by its id when it has one. */
function formatField(request: unknown, path: PropertyKey[]): string {
  let field = '';
  let value = request;
  for (const key of path) {
    value = Object(value)[key];
    const {id} = Object(value);
    const isNamed = typeof id === 'string' && path.at(-1) !== 'id';
    field +=
      typeof key === 'number' ? `[${isNamed ? id : key}]` : `.${String(key)}`;
  }
  return field.slice(1) || 'request';
}

/** Throws an error that names the first invalid field and its value. */
export function parseRequest<T>(schema: z.ZodType<T>, request: unknown): T {
  const result = schema.safeParse(request, {reportInput: true});
  if (result.success) {
    return result.data;
  }
  const [{path, input, message}] = result.error.issues;
  throw new Error(
    `${formatField(request, path)} is ${formatValue(input)}. ${message}`,
  );
}
