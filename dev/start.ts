import {parseArgs} from 'node:util';
import {z} from 'zod';
import {runCommand} from './runCommand';
import {FAULTS} from './backend/fakeServer';
import {startDevServers} from './devServers';

const optionsSchema = z.object({
  port: z.coerce.number().int().min(0).max(65_535).default(5173),
  bundle: z.enum(['development', 'production']).optional(),
  fault: z.enum(FAULTS).optional(),
});

function parseOptions() {
  const {values} = parseArgs({
    options: {
      port: {type: 'string'},
      bundle: {type: 'string'},
      fault: {type: 'string'},
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}

async function main() {
  const {appUrl, backendUrl, backendDescription} =
    await startDevServers(parseOptions());
  console.log(`Caromline: ${appUrl}`);
  console.log(`Backend: ${backendUrl} (${backendDescription})`);
}

runCommand(main);
