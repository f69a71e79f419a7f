import type { EditSettings } from '../../src/core/editSettings';
import type { KeyEstimate } from '../../src/core/project';
import type { DeviceServices } from '../../src/device/DeviceServices';
import { createImportService } from '../../src/import/createImportService';
import { createProjectService } from '../../src/projects/createProjectService';
import type { MediaFile, StandInMediaPicker } from './standInMediaPicker';

export interface ProjectSeed {
  file: MediaFile;
  settings?: Partial<EditSettings>;
  /** Without it, the app analyses the key. */
  keyEstimate?: KeyEstimate;
}

/** Imports through the app's own services, before the app starts. The first seed is the newest project. */
export async function seedProjects(
  device: DeviceServices & { mediaPicker: StandInMediaPicker },
  seeds: ProjectSeed[],
): Promise<void> {
  const projects = createProjectService(device);
  const importer = createImportService(device, projects);
  for (const { file, settings, keyEstimate } of [...seeds].reverse()) {
    device.mediaPicker.queueFile(file);
    const media = (await importer.pickMedia('files'))!;
    const request = { media, normalize: false };
    const entry = await importer.importMedia(request, () => {}).result;
    const projectId = entry.project.id;
    await projects.saveSettings(projectId, { ...entry.settings, ...settings });
    if (keyEstimate) {
      await projects.saveKeyEstimate(projectId, keyEstimate);
    }
  }
}
