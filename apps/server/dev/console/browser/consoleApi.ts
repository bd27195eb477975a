import type { ConsoleState, FileContent, SampleName, UserContent, UserMessage } from '../consoleContract.ts';

async function requestJson<Result>(path: string, init?: RequestInit): Promise<Result> {
  const response = await fetch(`/console/${path}`, init);
  const body = await response.json();
  if (!response.ok) {
    throw new Error(body.message);
  }
  return body;
}

function postJson<Result>(path: string, body: object): Promise<Result> {
  return requestJson(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

function postBlob(path: string, body: Blob): Promise<{ fileId: string }> {
  return requestJson(path, { method: 'POST', headers: { 'content-type': 'application/octet-stream' }, body });
}

export function fetchState(): Promise<ConsoleState> {
  return requestJson('state');
}

export function createSignInLink(email: string): Promise<{ url: string }> {
  return postJson('sign-in-links', { email });
}

export function createSample(name: SampleName): Promise<UserContent> {
  return postJson('samples', { name });
}

export async function sendMessage(message: UserMessage): Promise<void> {
  await postJson('messages', message);
}

export async function uploadFile(file: File, caption: string): Promise<FileContent> {
  const { fileId } = await postBlob('files', file);
  const mimeType = file.type || 'application/octet-stream';
  return { kind: 'file', fileId, fileName: file.name, mimeType, sizeBytes: file.size, caption };
}

export async function uploadRecording(recording: Blob): Promise<FileContent> {
  const { fileId } = await postBlob('recordings', recording);
  return {
    kind: 'file',
    fileId,
    fileName: 'Voice note',
    mimeType: 'audio/ogg',
    sizeBytes: recording.size,
    caption: '',
  };
}

export function getFileUrl({ fileId }: FileContent): string {
  return `/console/files/${encodeURIComponent(fileId)}`;
}
