import { sql } from 'kysely';
import { buildTextPdf } from '../../../test/sampleFiles.ts';
import { buildReceiptLines, startReceiptServer } from '../../../test/receiptServer.ts';
import type { TestUser } from '../../../test/testClient.ts';
import { runAsUser } from '../../database/database.ts';
import { addItemTags } from '../items/itemTags.ts';
import { enqueueTableUpdates } from './updateTable.ts';

const server = await startReceiptServer();
afterAll(server.stop);

let user: TestUser;
beforeEach(async () => {
  user = await server.startScenario();
});

describe('row extraction', () => {
  const expectedCells = { date: '2026-06-14', merchant: 'Harbour Bakery', amount: '18.40', currency: 'EUR' };

  it('reads a photo', async () => {
    const { row } = await server.createTableWithRow(user);

    expect(row).toMatchObject({ ...expectedCells, month: '2026-06', edited: false, isFlagged: false });
  });

  describe('for a PDF from the chat', () => {
    let automation;
    let message;
    beforeEach(async () => {
      automation = await server.createAutomation(user);
      const pdf = buildTextPdf(buildReceiptLines());
      message = await server.deliverMedia(user, pdf, { type: 'document', mimeType: 'application/pdf' });
      await server.runSchedules();
    });

    it('adds no row while it has no tag', async () => {
      expect(await server.listRows(user, automation)).toEqual([]);
    });

    it('reads it after a reply tags it', async () => {
      await server.deliverText(user, '#receipt', { quotedMessageId: message.id });

      expect(await server.listRows(user, automation)).toMatchObject([expectedCells]);
    });
  });

  it('ignores a receipt without the trigger tag', async () => {
    const automation = await server.createAutomation(user);

    await server.saveReceipt(user, {}, ['food']);

    expect(await server.listRows(user, automation)).toEqual([]);
  });

  it.each(['ai', 'import'] as const)('adds an item that gets the tag with origin %s', async (origin) => {
    const automation = await server.createAutomation(user);
    const item = await server.saveReceipt(user, {}, ['food']);
    await server.runSchedules();

    await server.addAutomaticTag(user, item.id, 'receipt', origin);

    expect(await server.listRowItemIds(user, automation)).toEqual([item.id]);
  });

  it('adds the items that were tagged before the automation existed', async () => {
    const item = await server.saveReceipt(user);

    expect(await server.listRowItemIds(user, await server.createAutomation(user))).toEqual([item.id]);
  });

  it('adds no row for a tagged item whose text is pending', async () => {
    const automation = await server.createAutomation(user);
    server.setPhotoText(null);

    await server.savePhoto(user);

    expect(await server.listRows(user, automation)).toEqual([]);
  });

  it('adds the row of a tagged item once its text is recognized', async () => {
    const automation = await server.createAutomation(user);
    server.setPhotoText(null);
    await server.savePhoto(user);
    await server.runSchedules();

    server.setPhotoText(buildReceiptLines().join('\n'));
    await server.runDelayedJobs();

    expect(await server.listRows(user, automation)).toMatchObject([expectedCells]);
  });

  it('queues no update after the save of an item without the trigger tag', async () => {
    await server.createTableWithRow(user);
    await server.saveReceipt(user, {}, ['food']);

    await enqueueTableUpdates(server.services);

    const { rows: jobs } = await sql`SELECT task_identifier FROM graphile_worker.jobs`.execute(
      server.services.database,
    );
    expect(jobs).not.toContainEqual({ taskIdentifier: 'update_receipt_table' });
  });

  it('adds an item whose tag commits after an update of the table', async () => {
    const item = await server.saveReceipt(user, {}, ['food']);
    const automation = await server.createAutomation(user);
    const addition = { itemId: item.id, name: 'receipt', origin: 'user', addedAt: server.clock.getNow() } as const;

    await runAsUser(server.services.database, user.id, async (transaction) => {
      await addItemTags(transaction, user.id, [addition]);
      await enqueueTableUpdates(server.services);
      await server.runJobs();
    });

    expect(await server.listRowItemIds(user, automation)).toEqual([item.id]);
  });

  it('ignores a tagged note', async () => {
    const automation = await server.createAutomation(user);
    const note = await server.saveNote(user, 'TOTAL 18.40 EUR');

    await server.editItem(user, note.id, { addedTags: ['receipt'] });

    expect(await server.listRows(user, automation)).toEqual([]);
    expect(await server.listAutomations(user)).toMatchObject([{ pendingItemCount: 0 }]);
  });

  it("ignores a team member's item in the trigger tag", async () => {
    const automation = await server.createAutomation(user);
    const member = await server.createUser();
    const team = await server.createTeam(user, [member]);
    await server.shareTag(user, 'receipt', { mode: 'team', teamId: team.id });
    const item = await server.saveFile(member, buildTextPdf(buildReceiptLines()), 'bill.pdf', 'application/pdf');
    await server.addTeamItem(member, { tagId: automation.triggerTagId, teamId: team.id }, item.id);

    const ownItem = await server.saveReceipt(user);

    expect(await server.listRowItemIds(user, automation)).toEqual([ownItem.id]);
  });
});
