import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {z} from 'zod';
import type {TableLayout} from '@/engine/table/types';
import {parseLayout} from '../engine/parseLayout';
import {parseRequest} from '../engine/parseRequest';

/** An error from `parseRecord` is reported with the file and line. */
export async function readJsonLines<Parsed>(
  filePath: string,
  parseRecord: (record: unknown) => Parsed,
): Promise<Parsed[]> {
  const lines = (await readFile(filePath, 'utf8')).split('\n');
  const records = lines.flatMap((rawLine, index) => {
    const line = rawLine.trim();
    try {
      return line === '' ? [] : [parseRecord(JSON.parse(line))];
    } catch (error) {
      throw new Error(`${filePath}:${index + 1}: ${(error as Error).message}`);
    }
  });
  if (records.length === 0) {
    throw new Error(`${filePath} has no records`);
  }
  return records;
}

/** Reads a JSON Lines file whose records are layouts with the further fields of `schema`. */
export function readRecords<Fields extends object>(
  dataDirectory: string,
  fileName: string,
  schema: z.ZodType<Fields>,
): Promise<(Fields & {layout: TableLayout})[]> {
  return readJsonLines(path.join(dataDirectory, fileName), record => ({
    layout: parseLayout(record),
    ...parseRequest(schema, record),
  }));
}
