import { exportReceiptTableRoute, TABLE_MIME_TYPES } from '@save-search/contract';
import { createWorkerPool } from '../../adapters/workers/workerPool.ts';
import { MINUTE_MS } from '../../clock.ts';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { sendDownload } from '../../http/sendDownload.ts';
import type { App } from '../../http/types.ts';
import type { Services } from '../../services.ts';
import { assertAutomationOwner } from './automationQueries.ts';
import { readMonths } from './monthTotals.ts';
import type { TableFileRequest } from './tableFile.worker.ts';
import { selectTableRows, ROW_COLUMNS } from './tableRows.ts';

/** Includes the time in the pool's queue. */
const TIMEOUT_MS = MINUTE_MS;

function readTable(
  { database }: Services,
  user: User,
  automationId: string,
): Promise<Pick<TableFileRequest, 'rows' | 'months'>> {
  return runAsUser(database, user.id, async (transaction) => {
    await assertAutomationOwner(transaction, user, automationId);
    const rows = await transaction
      .selectFrom(selectTableRows(user.id))
      .select(ROW_COLUMNS)
      .where('automationId', '=', automationId)
      .orderBy('effectiveDate', 'desc')
      .orderBy('id', 'desc')
      .execute();
    return { rows, months: await readMonths(transaction, user, automationId) };
  });
}

/** A thread writes the file, so that a large table does not delay other requests. */
export function registerExportRoute(app: App, services: Services): void {
  const pool = createWorkerPool({
    moduleName: 'tableFile.worker',
    baseUrl: import.meta.url,
    threadCount: 1,
    maxHeapMegabytes: 1024,
  });
  app.addHook('onClose', () => pool.destroy());

  app.route({
    ...exportReceiptTableRoute,
    async handler({ user, params, query: { format } }, reply) {
      const table = await readTable(services, user, params.id);
      const request: TableFileRequest = { ...table, format, locale: user.locale };
      const content = await pool.run(request, { name: 'writeTableFile', signal: AbortSignal.timeout(TIMEOUT_MS) });
      return sendDownload(reply, { fileName: `receipts.${format}`, mimeType: TABLE_MIME_TYPES[format], content });
    },
  });
}
