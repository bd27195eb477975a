import type { FilePickers, PickedFile } from '../../../src/device/filePickers';
import { getTemporaryPath } from '../../../src/device/files';
import type { BrowserFiles } from './browserFiles';

type InputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>;

function showFileDialog(options: InputOptions): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function createBrowserFilePickers(files: BrowserFiles): FilePickers {
  async function storeFile(file: File): Promise<PickedFile> {
    const path = getTemporaryPath(crypto.randomUUID(), file.name);
    await files.writeBlob(path, file);
    return { path, fileName: file.name, mimeType: file.type || 'application/octet-stream', sizeBytes: file.size };
  }

  async function pickFile(options: InputOptions): Promise<PickedFile | null> {
    const [file] = await showFileDialog(options);
    return file ? storeFile(file) : null;
  }

  return {
    async pickPhotos() {
      const photos = await showFileDialog({ accept: 'image/*', multiple: true });
      return Promise.all(photos.map(storeFile));
    },
    takePhoto: () => pickFile({ accept: 'image/*', capture: 'environment' }),
    pickDocument: () => pickFile({}),
  };
}
