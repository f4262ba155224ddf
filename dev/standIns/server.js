// Serves the stand-ins' HTTP routes and SMTP, and runs the periodic jobs, which the emulators never schedule.
import { JOBS } from '@etudio/backend/src/features.js';
import cors from 'cors';
import express from 'express';
import { LOOPBACK_HOST, PORTS } from '../addresses.js';
import { createDevContext } from '../createDevContext.js';
import { createBillingRouter } from './billing/router.js';
import { createMailRouter } from './mail/router.js';
import { startSmtpServer } from './mail/smtpServer.js';
import { createMediaRouter } from './media/router.js';
import { createPushRouter } from './push/router.js';

const JOB_INTERVAL_MS = 10_000;

async function runJobs(context) {
  for (const [name, job] of Object.entries(JOBS)) {
    await job.run(context, context.getNow()).catch((error) => console.error(`job ${name} failed:`, error));
  }
  setTimeout(runJobs, JOB_INTERVAL_MS, context);
}

await startSmtpServer();
express()
  .use(cors())
  .use('/billing', createBillingRouter())
  .use('/inbox', createMailRouter())
  .use('/media', createMediaRouter())
  .use('/push', createPushRouter())
  .listen(PORTS.standIns, LOOPBACK_HOST, () => process.send?.('ready'));
await runJobs(createDevContext());
