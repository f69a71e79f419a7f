import type { FileStorage } from '../device/FileStorage';

/** In the documents directory: one file for each project, named by its id. */
const AUDIO_DIRECTORY = 'audio';
/** In the documents directory: one directory for each finished export, named by its record's id. */
const EXPORTS_DIRECTORY = 'exports';
/** In the cache directory: one file for each cached project, named by its id. */
const PCM_DIRECTORY = 'pcm';
/** In the cache directory: the stage's output for the current export. */
const RENDER_FILE = 'render.pcm';

export function getAudioUri(projectId: string): string {
  return `${AUDIO_DIRECTORY}/${projectId}`;
}

export function getExportUri(recordId: string, fileName: string): string {
  return `${EXPORTS_DIRECTORY}/${recordId}/${fileName}`;
}

/** Absolute paths for this app run. Only paths relative to the documents directory are stored. */
export function createStoragePaths({
  documentsDirectory,
  cacheDirectory,
}: FileStorage) {
  const exportsDirectory = `${documentsDirectory}/${EXPORTS_DIRECTORY}`;
  const pcmDirectory = `${cacheDirectory}/${PCM_DIRECTORY}`;
  const resolveUri = (uri: string) => `${documentsDirectory}/${uri}`;
  const getPcmPath = (projectId: string) => `${pcmDirectory}/${projectId}`;
  return {
    audioDirectory: `${documentsDirectory}/${AUDIO_DIRECTORY}`,
    exportsDirectory,
    pcmDirectory,
    renderPath: `${cacheDirectory}/${RENDER_FILE}`,
    resolveUri,
    getExportDirectory: (recordId: string) => `${exportsDirectory}/${recordId}`,
    getPcmPath,
    /** The stored audio and the cached PCM. */
    getProjectPaths: (projectId: string) => [
      resolveUri(getAudioUri(projectId)),
      getPcmPath(projectId),
    ],
  };
}
