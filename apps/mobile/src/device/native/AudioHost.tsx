import { Fragment, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { createEmitter } from '../emitter';

let entries: { key: number; element: ReactElement }[] = [];
let nextKey = 0;
const entryChanges = createEmitter<undefined>();

/** Renders `element` in `AudioHost`, and returns a function that unmounts it. */
export function mountAudioElement(element: ReactElement): () => void {
  const key = nextKey++;
  entries = [...entries, { key, element }];
  entryChanges.emit(undefined);

  return () => {
    entries = entries.filter((entry) => entry.key !== key);
    entryChanges.emit(undefined);
  };
}

/** react-native-audio-api streams a file only through a component. Its other players decode it all into memory. */
export function AudioHost(): ReactNode {
  const mountedEntries = useSyncExternalStore(entryChanges.subscribe, () => entries);
  return mountedEntries.map(({ key, element }) => <Fragment key={key}>{element}</Fragment>);
}
