import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export function resolveProjectPath(...segments) {
  return path.resolve(PROJECT_DIRECTORY, ...segments);
}
