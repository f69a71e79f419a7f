// Builds the Node addon and the host commands. --audio-api adds react-native-audio-api's addon.
// GIUSTO_HOST_BUILD_DIRECTORY replaces build/host, here and wherever the results are loaded.
import { parseArgs } from 'node:util';
import { buildCMakeProject } from './toolchain/buildCMakeProject.mjs';

const { values: options } = parseArgs({
  options: { 'audio-api': { type: 'boolean' } },
});

await buildCMakeProject('addon');
if (options['audio-api']) {
  await buildCMakeProject('audioApi');
}
