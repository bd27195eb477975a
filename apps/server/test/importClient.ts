import { runImportStep } from '../src/features/imports/runImport.ts';
import type { TestUser } from './testClient.ts';
import type { TestServer } from './testServer.ts';

const MAX_STEP_COUNT = 100;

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
    for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex += 1) {
      await runStep(user, id);
      const job = await getImport(user, id);
      if (job.status !== 'running') {
        return job;
      }
    }
    throw new Error(`Import ${id} is still running after ${MAX_STEP_COUNT} steps`);
  }

  async function importFile(user: TestUser, content: string | Buffer) {
    return completeImport(user, (await uploadFile(user, content)).id);
  }

  return { uploadFile, getImport, runStep, completeImport, importFile };
}
