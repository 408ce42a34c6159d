import {parseArgs} from 'node:util';
import {startAppServer} from './appServer';
import type {BuildMode} from './viteConfig';

async function main() {
  const {values} = parseArgs({
    options: {
      port: {type: 'string', default: '5173'},
      bundle: {type: 'string'},
    },
  });
  const app = await startAppServer({
    port: Number(values.port),
    bundle: values.bundle as BuildMode | undefined,
  });
  console.log(`Caromline: ${app.url}`);
}

main();
