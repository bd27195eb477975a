import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';
import type { FilePickers, PickedFile } from '../filePickers';
import { getTemporaryPath } from '../files';
import type { NativeFiles } from './nativeFiles';

const MAX_SELECTED_PHOTO_COUNT = 20;
/** The `compatible` mode converts HEIC to JPEG. */
const PHOTO_OPTIONS = { mediaType: 'photo', assetRepresentationMode: 'compatible' } as const;

interface SelectedFile {
  uri?: string;
  fileName?: string | null;
  type?: string | null;
}

function getSelectedPhotos({ assets = [], errorCode }: ImagePickerResponse): SelectedFile[] {
  if (errorCode) {
    throw new Error(`The image picker failed with errorCode ${errorCode}`);
  }
  return assets;
}

async function selectDocument(): Promise<SelectedFile> {
  const [{ uri, name, type }] = await pick();
  // Android returns a `content://` URI, whose permission expires.
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: createUuid() }], destination: 'cachesDirectory' });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  return { uri: copy.localUri, fileName: name, type };
}

export function createNativeFilePickers(files: NativeFiles): FilePickers {
  async function storeFile(file: SelectedFile): Promise<PickedFile> {
    if (!file.uri) {
      throw new Error('The picked file has no uri');
    }
    const fileName = file.fileName ?? 'file';
    const path = getTemporaryPath(createUuid(), fileName);
    const sizeBytes = await files.importFile(file.uri, path);
    return { path, fileName, mimeType: file.type ?? 'application/octet-stream', sizeBytes };
  }

  return {
    async pickPhotos() {
      const response = await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: MAX_SELECTED_PHOTO_COUNT });
      return Promise.all(getSelectedPhotos(response).map(storeFile));
    },
    async takePhoto() {
      const [photo] = getSelectedPhotos(await launchCamera(PHOTO_OPTIONS));
      return photo ? storeFile(photo) : null;
    },
    async pickDocument() {
      try {
        return await storeFile(await selectDocument());
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
