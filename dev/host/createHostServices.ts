import { statSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { ProjectEntry } from '../../src/core/project';
import { createExportService } from '../../src/export/createExportService';
import { createImportService } from '../../src/import/createImportService';
import { createNativeAudioTranscoder } from '../../src/platform/nativeAudioTranscoder';
import { createNativeChromaAnalyzer } from '../../src/platform/nativeChromaAnalyzer';
import { createNativeStretchRenderer } from '../../src/platform/nativeStretchRenderer';
import { createProjectService } from '../../src/projects/createProjectService';
import { createNodeFileStorage } from '../storage/nodeFileStorage';
import { openSqlJsDatabase } from '../storage/sqlJsDatabase';
import { FakeSystemControls } from '../testing/FakeSystemControls';
import { loadNativeModules } from './loadNativeModules';

export type HostServices = ReturnType<typeof createHostServices>;

/** The app's services and audio adapters on the real C++, with their files in `rootDirectory`. */
export function createHostServices(rootDirectory: string) {
  const modules = loadNativeModules();
  const device = {
    openDatabase: () => openSqlJsDatabase(),
    files: createNodeFileStorage(rootDirectory),
    // An input is read in place, so there is nothing to pick and no copy to remove.
    mediaPicker: {
      pickMedia: async () => null,
      removeTemporaryCopies: async () => {},
    },
    transcoder: createNativeAudioTranscoder(modules.audioTranscoder),
    renderer: createNativeStretchRenderer(modules.stretchRenderer),
    chromaAnalyzer: createNativeChromaAnalyzer(modules.chromaAnalyzer),
    system: new FakeSystemControls(),
  };
  const projects = createProjectService(device);
  const importService = createImportService(device, projects);

  function importFile(inputPath: string): Promise<ProjectEntry> {
    const media = {
      uri: pathToFileURL(inputPath).href,
      name: path.basename(inputPath),
      byteCount: statSync(inputPath).size,
      getLocalPath: async () => inputPath,
    };
    const request = { media, normalize: false };
    return importService.importMedia(request, () => {}).result;
  }

  return {
    device,
    projects,
    importFile,
    exportService: createExportService(device, projects),
  };
}
