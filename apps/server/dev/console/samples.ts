import { readFile } from 'node:fs/promises';
import { DateTime } from 'luxon';
import { DOCUMENTS } from '../demo/data/documents.ts';
import { PAGES } from '../demo/data/pages.ts';
import { RECEIPTS } from '../demo/data/receipts.ts';
import { RECORDINGS } from '../demo/data/recordings.ts';
import { getRecordingPath } from '../demo/demoTranscriber.ts';
import { drawDocument } from '../demo/drawing/drawDocument.ts';
import { drawReceipt } from '../demo/drawing/drawReceipt.ts';
import type { FakeMessengerGateway } from '../fakes/fakeMessengerGateway.ts';
import type { FileContent, SampleName, UserContent } from './consoleContract.ts';

/** Returns the content of a one-click message. None of it is in the demo library, so no save is a duplicate. */
export async function buildSample(messenger: FakeMessengerGateway, name: SampleName): Promise<UserContent> {
  function addFile(content: Buffer, fileName: string, mimeType: string): FileContent {
    return {
      kind: 'file',
      fileId: messenger.addMedia(content),
      fileName,
      mimeType,
      sizeBytes: content.length,
      caption: '',
    };
  }

  switch (name) {
    case 'link':
      return { kind: 'text', text: `${PAGES.pottery.url} #gifts` };
    case 'receipt':
      return addFile((await drawReceipt(RECEIPTS.bakery, DateTime.now())).jpeg, 'Receipt.jpg', 'image/jpeg');
    case 'voice':
      return addFile(await readFile(getRecordingPath(RECORDINGS.parking)), 'Voice note.ogg', 'audio/ogg');
    case 'document':
      return addFile(drawDocument(DOCUMENTS.warranty), `${DOCUMENTS.warranty.title}.pdf`, 'application/pdf');
    case 'place':
      return {
        kind: 'location',
        lat: 38.7804,
        lng: -9.4989,
        placeName: 'Cabo da Roca',
        placeAddress: 'Colares, Sintra',
      };
    case 'note':
      return { kind: 'text', text: 'The hallway shelf can be 84 cm wide at most #home' };
    case 'search':
      return { kind: 'text', text: '? coffee' };
  }
}
