import type { DeviceServices } from './device/DeviceServices';
import { createExportService } from './export/createExportService';
import { createImportService } from './import/createImportService';
import { createPlayer } from './player/createPlayer';
import { createProjectService } from './projects/createProjectService';

/** Builds the services that the store's thunks receive as their extra argument. */
export function createAppServices(device: DeviceServices) {
  const projects = createProjectService(device);
  return {
    device,
    projects,
    importer: createImportService(device, projects),
    exporter: createExportService(device, projects),
    player: createPlayer(device),
  };
}

export type AppServices = ReturnType<typeof createAppServices>;
