import type { Entitlement } from '../billing/BillingService';
import type { EditSettings } from '../core/editSettings';
import type { KeyEstimate, ProjectEntry } from '../core/project';
import type { DeviceServices } from '../device/DeviceServices';
import { encodeKey } from './columnCodecs';
import {
  createLibraryDatabase,
  type LibraryDatabase,
} from './createLibraryDatabase';
import { createPcmCache, type PcmCache } from './createPcmCache';
import { replaceEntitlement, selectEntitlement } from './entitlementRepository';
import { selectProjectExports } from './exportRepository';
import {
  deleteEntry,
  selectEntries,
  selectWaveformPeaks,
} from './projectRepository';
import { removeUnusedPaths } from './removeUnusedPaths';
import { replaceSettings } from './settingsRepository';
import { updateRow } from './sqlRows';
import { createStoragePaths } from './storagePaths';

export interface ProjectService extends PcmCache {
  /** For the import and export services, which write their own rows. */
  database: LibraryDatabase;
  /** Most recently edited first. Rejects with `newer_database` for a database of a later version. */
  openLibrary(): Promise<ProjectEntry[]>;
  /** `title` is a result of normalizeTitle. */
  renameProject(projectId: string, title: string): Promise<void>;
  saveSettings(projectId: string, settings: EditSettings): Promise<void>;
  saveKeyEstimate(projectId: string, estimate: KeyEstimate): Promise<void>;
  /** Rejects only when the rows, and therefore all files, are still there. */
  deleteProject(projectId: string): Promise<void>;
  /** One value for each 10 ms, from 0 to 1 relative to the track's peak. */
  loadWaveformPeaks(projectId: string): Promise<number[]>;
  loadEntitlement(): Promise<Entitlement | null>;
  saveEntitlement(entitlement: Entitlement | null): Promise<void>;
}

export function createProjectService(
  device: Pick<
    DeviceServices,
    'openDatabase' | 'files' | 'mediaPicker' | 'transcoder'
  >,
): ProjectService {
  const database = createLibraryDatabase(device);
  const paths = createStoragePaths(device.files);

  return {
    ...createPcmCache(device),
    database,

    openLibrary: () => database.runTransaction(selectEntries),

    renameProject: (projectId, title) =>
      database.runTransaction(transaction =>
        updateRow(transaction, 'projects', projectId, {
          title,
          updated_at: Date.now(),
        }),
      ),

    saveSettings: (projectId, settings) =>
      database.runTransaction(async transaction => {
        await replaceSettings(transaction, projectId, settings);
        await updateRow(transaction, 'projects', projectId, {
          updated_at: Date.now(),
        });
      }),

    saveKeyEstimate: (projectId, estimate) =>
      database.runTransaction(transaction =>
        updateRow(transaction, 'projects', projectId, {
          key_estimate: encodeKey(estimate),
        }),
      ),

    async deleteProject(projectId) {
      const records = await database.runTransaction(async transaction => {
        const ownRecords = await selectProjectExports(transaction, projectId);
        await deleteEntry(transaction, projectId);
        return ownRecords;
      });
      await removeUnusedPaths(device.files, [
        ...paths.getProjectPaths(projectId),
        ...records.map(({ id }) => paths.getExportDirectory(id)),
      ]);
    },

    loadWaveformPeaks: projectId =>
      database.runTransaction(transaction =>
        selectWaveformPeaks(transaction, projectId),
      ),

    loadEntitlement: () => database.runTransaction(selectEntitlement),

    saveEntitlement: entitlement =>
      database.runTransaction(transaction =>
        replaceEntitlement(transaction, entitlement),
      ),
  };
}
