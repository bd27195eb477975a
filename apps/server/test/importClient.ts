import { runImportStep } from '../src/features/imports/runImport.ts';
import type { TestUser } from './testClient.ts';
import type { TestServer } from './testServer.ts';

/** Uploads files and runs the steps of their imports. */
export function createImportClient(server: TestServer) {
  function uploadFile(user: TestUser, content: string | Buffer) {
    return server.callApi(user, 'POST', '/api/v1/imports?source=bookmarks&fileName=export', Buffer.from(content));
  }

  function getImport(user: TestUser, id: string) {
    return server.callApi(user, 'GET', `/api/v1/imports/${id}`);
  }

  function runStep(user: TestUser, id: string, attempt = 1) {
    return runImportStep(server.services, { id, ownerId: user.id }, attempt);
  }

  /** Runs the import's own steps and no other job, so its items stay unprocessed. */
  async function completeImport(user: TestUser, id: string) {
    let job;
    do {
      await runStep(user, id);
      job = await getImport(user, id);
    } while (job.status === 'running');
    return job;
  }

  async function importFile(user: TestUser, content: string | Buffer) {
    return completeImport(user, (await uploadFile(user, content)).id);
  }

  return { uploadFile, getImport, runStep, completeImport, importFile };
}
