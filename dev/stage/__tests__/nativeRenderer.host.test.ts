import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createNativeStretchRenderer } from '../../../src/platform/nativeStretchRenderer';
import { loadNativeModules } from '../../host/loadNativeModules';
import { setUpTestDirectory } from '../../host/testing/hostTestSupport';
import { describeStretchRenderer } from './rendererSuite';

const getTestPath = setUpTestDirectory();

describeStretchRenderer(() => ({
  renderer: createNativeStretchRenderer(loadNativeModules().stretchRenderer),
  directory: getTestPath(),
  writeFile: writeFileSync,
  readFile: readFileSync,
  hasFile: existsSync,
}));
