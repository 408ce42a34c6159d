import {parseArgs} from 'node:util';
import {z} from 'zod';
import {startAppServer} from './appServer';
import {FAULTS} from './backend/fakeServer';
import {reserveLocalBackend} from './backend/localBackend';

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
  const {port, bundle, fault} = parseOptions();
  // Port 0 asks for free ports, and leaves the backend's default one to phone builds.
  const backend = await reserveLocalBackend(port === 0 ? 0 : undefined);
  process.env.VITE_BACKEND_URL = backend.url;
  const app = await startAppServer({port, bundle});
  const description = await backend.startServing(app.url, fault);
  console.log(`Caromline: ${app.url}`);
  console.log(`Backend: ${backend.url} (${description})`);
}

main().catch(error => {
  console.error(error.message);
  process.exit(1);
});
