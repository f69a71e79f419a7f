// Builds the Node addon and the render command. --audio-api adds react-native-audio-api's addon,
// and --benchmark the benchmark command.
// GIUSTO_HOST_BUILD_DIRECTORY replaces build/host, here and wherever the results are loaded.
import { parseArgs } from 'node:util';
import { buildCMakeProject } from './toolchain/buildCMakeProject.mjs';
import { bundleCommand } from './toolchain/bundleCommand.mjs';

const { values: options } = parseArgs({
  options: { 'audio-api': { type: 'boolean' }, benchmark: { type: 'boolean' } },
});

await buildCMakeProject('addon');
await bundleCommand('render');
if (options['audio-api']) {
  await buildCMakeProject('audioApi');
}
if (options.benchmark) {
  await bundleCommand('benchmark');
}
