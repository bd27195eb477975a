import type { Automation } from '@save-search/contract';
import { startReceiptServer } from '../../../test/receiptServer.ts';
import type { TestUser } from '../../../test/testClient.ts';
import { sendDueSummaries } from './monthlySummaries.ts';

const server = await startReceiptServer();
afterAll(server.stop);

let user: TestUser;
beforeEach(async () => {
  user = await server.startScenario();
});
// Otherwise a test that advances the clock would also send the summaries of all earlier tests.
afterEach(() => server.services.database.deleteFrom('automations').execute());

describe('monthly summary', () => {
  /** 09:00 in Lisbon, on summer time. */
  const SUMMARY_TIME = '2026-07-01T08:00:00Z';

  async function listSummariesAt(time: string) {
    await server.runSchedulesAt(time);
    const templates = server
      .listSentMessages(user)
      .flatMap(({ content }) => (content.kind === 'template' ? content : []));
    return templates.filter(({ name }) => name === 'monthly_summary').map(({ parameters }) => parameters);
  }

  function updateAutomation(automation: Automation, changes: Pick<Automation, 'monthlySummary'>) {
    return server.callApi(user, 'PATCH', `/api/v1/automations/${automation.id}`, changes);
  }

  it('is not sent before 09:00 local time on the 1st', async () => {
    await server.createTableWithRow(user);

    expect(await listSummariesAt('2026-07-01T07:59:00Z')).toEqual([]);
  });

  it('has the totals of the previous month', async () => {
    await server.createTableWithRow(user);
    await server.saveReceipt(user, { total: '24.00 GBP' });
    await server.saveReceipt(user, { date: '2026-05-31' });

    expect(await listSummariesAt(SUMMARY_TIME)).toEqual([['June 2026', '2', '€18.40 and £24.00']]);
  });

  it('is sent once with several workers, after downtime', async () => {
    await server.createTableWithRow(user);
    server.clock.setTime('2026-07-03T12:00:00Z');

    await Promise.all([sendDueSummaries(server.services), sendDueSummaries(server.services)]);

    expect(await listSummariesAt('2026-07-04T12:00:00Z')).toHaveLength(1);
  });

  it('is skipped for a month without receipts', async () => {
    await server.createTableWithRow(user, { date: '2026-05-31' });

    expect(await listSummariesAt(SUMMARY_TIME)).toEqual([]);
  });

  it('is not sent while it is off', async () => {
    const { automation } = await server.createTableWithRow(user);

    await updateAutomation(automation, { monthlySummary: false });

    expect(await listSummariesAt(SUMMARY_TIME)).toEqual([]);
  });

  it('is not sent late when it is turned on after the 1st', async () => {
    const { automation } = await server.createTableWithRow(user);
    await updateAutomation(automation, { monthlySummary: false });
    await server.runSchedulesAt(SUMMARY_TIME);

    await updateAutomation(automation, { monthlySummary: true });

    expect(await listSummariesAt('2026-07-10T12:00:00Z')).toEqual([]);
  });

  it('names the tag if the user has several tables', async () => {
    await server.createTableWithRow(user);
    await server.createAutomation(user, 'work');

    expect(await listSummariesAt(SUMMARY_TIME)).toEqual([['June 2026 (#receipt)', '1', '€18.40']]);
  });

  it.each([
    [{ locale: 'es', timezone: 'America/Mexico_City' }, 'junio de 2026', '$12,345.50'],
    [{ locale: 'ar', timezone: 'Asia/Riyadh' }, 'يونيو ٢٠٢٦', '١٢٬٣٤٥٫٥٠'],
  ] as const)('uses the regional formats of a user with %j', async (columns, expectedMonth, expectedTotal) => {
    await server.createTableWithRow(user, { total: '12,345.50 MXN' });

    await server.updateUser(user, columns);

    expect(await listSummariesAt('2026-07-02T12:00:00Z')).toEqual([
      [expectedMonth, '1', expect.stringContaining(expectedTotal)],
    ]);
  });

  it('is not sent during a lapse', async () => {
    await server.createTableWithRow(user);

    await server.updateUser(user, { planExpiresAt: server.clock.getNow() });

    expect(await listSummariesAt(SUMMARY_TIME)).toEqual([]);
  });

  it('includes the receipts of a lapse after the renewal', async () => {
    await server.createTableWithRow(user);
    await server.updateUser(user, { planExpiresAt: server.clock.getNow() });
    await server.saveReceipt(user);
    await listSummariesAt(SUMMARY_TIME);

    await server.updateUser(user, { plan: 'premium', planExpiresAt: null });

    expect(await listSummariesAt('2026-07-02T12:00:00Z')).toEqual([['June 2026', '2', '€36.80']]);
  });
});
