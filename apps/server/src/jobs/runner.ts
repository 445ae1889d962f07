import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner } from 'graphile-worker';
import type { Services } from '../http/api.ts';
import { describeFault } from '../http/faults.ts';
import { pushTasks } from '../push/tasks.ts';
import { dropOldData, settleCommands } from './upkeep.ts';

const CRONTAB = `
* * * * * settle_commands ?max=1
7 * * * * drop_old_data ?max=5
`;

/** Every node runs this. The queue hands each job, scheduled ones included, to one of them. */
export async function startJobs(services: Services, log: FastifyBaseLogger): Promise<Runner> {
  const runner = await run({
    pgPool: services.database.ownerPool,
    concurrency: 4,
    noHandleSignals: true,
    // The library's own lines quote errors whole.
    logger: new Logger(() => () => undefined),
    crontab: CRONTAB,
    taskList: {
      ...(await pushTasks(services, log)),
      settle_commands: () => settleCommands(services),
      drop_old_data: () => dropOldData(services),
    },
  });
  runner.events.on('job:error', ({ job, error }) => {
    log.warn(
      { task: job.task_identifier, attempt: job.attempts, fault: describeFault(error) },
      'A job failed',
    );
  });
  return runner;
}
