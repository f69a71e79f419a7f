import { buildStage } from './buildStage.mjs';

console.log(await buildStage());
