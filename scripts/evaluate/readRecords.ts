import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {z} from 'zod';
import type {TableLayout} from '@/engine/table/types';
import {parseLayout} from '../engine/parseLayout';
import {parseRequest} from '../engine/parseRequest';

/** Reads a JSON Lines file whose records are layouts with the further fields of `schema`. */
export async function readRecords<Fields extends object>(
  dataDirectory: string,
  fileName: string,
  schema: z.ZodType<Fields>,
): Promise<(Fields & {layout: TableLayout})[]> {
  const filePath = path.join(dataDirectory, fileName);
  const lines = (await readFile(filePath, 'utf8')).split('\n');
  const records = lines.flatMap((rawLine, index) => {
    const line = rawLine.trim();
    if (line === '') {
      return [];
    }
    try {
      const record = JSON.parse(line);
      return [{layout: parseLayout(record), ...parseRequest(schema, record)}];
    } catch (error) {
      throw new Error(`${filePath}:${index + 1}: ${(error as Error).message}`);
    }
  });
  if (records.length === 0) {
    throw new Error(`${filePath} has no records`);
  }
  return records;
}
