import {parseArgs} from 'node:util';
import {runCommand} from '../../dev/runCommand';
import {serveRequests, type RequestHandler} from './serveRequests';

const USAGE = `Usage: npm run --silent engine -- <command>

Reads one JSON request per line from standard input and writes one JSON response per line.

  simulate                      play a shot on a layout
  analyze [--runtime hermes]    list the scoring paths of a layout
  rate                          judge a shot for a player, and correct a miss
  calibrate                     list the test shots, or fit a table to their marked points
  detect                        find the balls in a photo

See docs/engine-command.md.`;

/** Each command imports only its own modules, which keeps start-up short. */
async function loadHandler(
  command: string,
  runtime: string,
): Promise<RequestHandler> {
  switch (`${command} on ${runtime}`) {
    case 'simulate on node':
      return (await import('./simulate')).handleSimulateRequest;
    case 'analyze on node':
      return (await import('./analyze')).handleAnalyzeRequest;
    case 'analyze on hermes':
      return (await import('./analyze')).createHermesAnalyzeHandler();
    case 'rate on node':
      return (await import('./rate')).handleRateRequest;
    case 'calibrate on node':
      return (await import('./calibrate')).handleCalibrateRequest;
    case 'detect on node':
      return (await import('./detect')).handleDetectRequest;
    default:
      throw new Error(
        `There is no command "${command}" for runtime "${runtime}".\n\n${USAGE}`,
      );
  }
}

runCommand(async () => {
  const {positionals, values: options} = parseArgs({
    allowPositionals: true,
    options: {
      runtime: {type: 'string', default: 'node'},
      help: {type: 'boolean', short: 'h'},
    },
  });
  if (options.help) {
    console.log(USAGE);
    return;
  }
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const handleRequest = await loadHandler(positionals[0], options.runtime);
  await serveRequests(process.stdin, process.stdout, handleRequest);
});
