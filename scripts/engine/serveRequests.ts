import {createInterface} from 'node:readline';
import type {Readable, Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';

/** Throws for an invalid request. */
export type RequestHandler = (request: unknown) => object | Promise<object>;

async function getResponse(
  line: string,
  handleRequest: RequestHandler,
): Promise<object> {
  try {
    return await handleRequest(JSON.parse(line));
  } catch (error) {
    return {error: (error as Error).message};
  }
}

/** Answers each JSON line of `input` with one on `output`, reading no faster than `output` drains. */
export function serveRequests(
  input: Readable,
  output: Writable,
  handleRequest: RequestHandler,
): Promise<void> {
  return pipeline(async function* () {
    for await (const rawLine of createInterface({input})) {
      // trim() also removes a byte order mark.
      const line = rawLine.trim();
      if (line !== '') {
        yield `${JSON.stringify(await getResponse(line, handleRequest))}\n`;
      }
    }
  }, output);
}
