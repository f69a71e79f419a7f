import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Jest and the browser run worklets on the JavaScript thread, where any function can be called.
// On a phone, a worklet that calls another kind of function, or one declared below it, throws.

function listWorkletFiles() {
  const sourceDirectory = path.join(__dirname, '..');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter(name => /\.tsx?$/.test(name) && !name.includes('__tests__'))
    .map(name => path.join(sourceDirectory, name))
    .filter(filePath => readFileSync(filePath, 'utf8').includes("'worklet';"));
}

function isWorklet(value) {
  return typeof value === 'function' && '__workletHash' in value;
}

/** Descriptions of the values that `worklet` captures, at any depth, and cannot use on the UI thread. */
function findInvalidCaptures(worklet) {
  return Object.values(worklet.__closure ?? {}).flatMap(value => {
    if (isWorklet(value)) {
      return findInvalidCaptures(value);
    }
    const isInvalid = value === undefined || typeof value === 'function';
    return isInvalid ? `${worklet.name} captures ${value?.name}` : [];
  });
}

test('every module-level worklet captures only worklets and data', () => {
  const worklets = listWorkletFiles()
    .flatMap(filePath => Object.values(require(filePath)))
    .map(exported => exported?.drawFrame ?? exported)
    .filter(isWorklet);

  expect(worklets.length).toBeGreaterThan(50);
  expect(worklets.flatMap(findInvalidCaptures)).toEqual([]);
});
