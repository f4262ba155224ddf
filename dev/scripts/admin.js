// `npm run admin:dev`: the operator's commands, against the emulators and stand-ins of a running `npm run dev`.
import { runAdminCommand } from '@etudio/backend/admin/runAdminCommand.js';
import { createDevContext } from '../createDevContext.js';

await runAdminCommand(createDevContext);
