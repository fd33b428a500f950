// Usage: node dev/scripts/seedEmulators.mjs [projectId]
// The emulators must be running, and the project must not be seeded yet.

import { PROJECT_ID } from '../emulators/emulatorSettings.mjs';
import { createInProcessBackend } from '../emulators/inProcessBackend.mjs';
import { seedProject } from '../seed/seedProject.mjs';

const [projectId = PROJECT_ID] = process.argv.slice(2);
const backend = createInProcessBackend(projectId);
await seedProject(backend, new Date());
await backend.closeConnections();
