import {createInterface} from 'node:readline';
import type {Readable, Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';

/** Throws for an invalid request. */
export type RequestHandler = (request: unknown) => object | Promise<object>;

function parseLine(line: string, lineNumber: number): unknown {
  try {
    return JSON.parse(line);
  } catch (error) {
    throw new Error(
      `Line ${lineNumber} is not valid JSON. ${(error as Error).message}`,
    );
  }
}

async function getResponse(
  line: string,
  lineNumber: number,
  handleRequest: RequestHandler,
): Promise<object> {
  try {
    return await handleRequest(parseLine(line, lineNumber));
  } catch (error) {
    return {error: (error as Error).message};
  }
}

/** Writes a response to `output` for each JSON line of `input`, reading no faster than `output` drains. */
export function serveRequests(
  input: Readable,
  output: Writable,
  handleRequest: RequestHandler,
): Promise<void> {
  return pipeline(async function* () {
    let lineNumber = 0;
    for await (const rawLine of createInterface({input, crlfDelay: Infinity})) {
      lineNumber++;
      // trim() also removes a byte order mark.
      const line = rawLine.trim();
      if (line !== '') {
        const response = await getResponse(line, lineNumber, handleRequest);
        yield `${JSON.stringify(response)}\n`;
      }
    }
  }, output);
}
