import {
  createRenderSettings,
  type EditSettings,
} from '../../src/core/editSettings';
import type { ProjectEntry } from '../../src/core/project';
import { createExportService } from '../../src/export/createExportService';
import type { ExportRequest } from '../../src/export/exportRequest';
import { createImportService } from '../../src/import/createImportService';
import { createProjectService } from '../../src/projects/createProjectService';
import { createStoragePaths } from '../../src/projects/storagePaths';
import { openSqlJsDatabase } from '../storage/sqlJsDatabase';
import { FakeSystemControls } from './FakeSystemControls';
import {
  interceptDeviceCalls,
  type CallInterceptor,
  type StorageDevice,
} from './interceptDeviceCalls';

type Fault = 'error' | 'kill';
type ExportChanges = Partial<EditSettings & ExportRequest>;

/** The project, import and export services, on storage that survives a restart. */
export function createServiceHarness<
  Parts extends Omit<StorageDevice, 'openDatabase' | 'system'>,
>(parts: Parts) {
  const database: { bytes?: Uint8Array } = {};

  function openDatabase() {
    return openSqlJsDatabase({
      initialBytes: database.bytes,
      onChange(bytes) {
        database.bytes = bytes;
      },
    });
  }

  function startApp() {
    const system = new FakeSystemControls();
    let intercept: CallInterceptor = async () => {};
    const device = interceptDeviceCalls(
      { ...parts, openDatabase, system },
      methodName => intercept(methodName),
    );
    const projects = createProjectService(device);
    const exporter = createExportService(device, projects);

    /** Ends this app run without any cleanup: no further device call starts. */
    function kill() {
      intercept = () => new Promise(() => {});
    }

    return {
      system,
      projects,
      importer: createImportService(device, projects),
      exporter,
      kill,

      exportEntry: (entry: ProjectEntry, changes?: ExportChanges) =>
        exporter.exportProject(createExportRequest(entry, changes), () => {})
          .result,

      setInterceptor(interceptor: CallInterceptor) {
        intercept = interceptor;
      },

      /** Applies `fault` to the device call at `callIndex`. False when `operation` makes fewer calls. */
      async runWithFault(
        fault: Fault,
        callIndex: number,
        operation: () => Promise<unknown>,
      ): Promise<boolean> {
        let callCount = 0;
        await new Promise<unknown>(resolve => {
          intercept = async methodName => {
            if (callCount++ !== callIndex) {
              return;
            }
            if (fault === 'error') {
              throw new Error(`Injected fault in ${methodName}`);
            }
            kill();
            resolve(undefined);
            await intercept(methodName);
          };
          operation().then(resolve, resolve);
        });
        return callCount > callIndex;
      },
    };
  }

  return {
    ...parts,
    database,
    paths: createStoragePaths(parts.files),
    startApp,
    /** Reads the committed state through a connection of its own. */
    query: async (sql: string) => (await openDatabase()).execute(sql),
  };
}

export function createExportRequest(
  { project, settings }: ProjectEntry,
  changes: ExportChanges = {},
): ExportRequest {
  const {
    normalize = false,
    baseName = project.title,
    bitrateKbps = 192,
  } = changes;
  return {
    project,
    settings: createRenderSettings(project, { ...settings, ...changes }, true),
    normalize,
    baseName,
    bitrateKbps,
  };
}
