import {
  useSyncExternalStore,
  type ChangeEvent,
  type ReactElement,
} from 'react';

import {
  parseSourceName,
  SOURCE_NAMES,
  type CameraSourceStore,
} from './cameraSource';

export function CameraSourceControls({
  store,
}: {
  store: CameraSourceStore;
}): ReactElement {
  const source = useSyncExternalStore(store.subscribe, store.getSource);
  const isFile = typeof source === 'object';

  function selectFile({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) {
      store.setSource({ fileUrl: URL.createObjectURL(file) });
    }
    // Without this, choosing the same file again fires no event.
    target.value = '';
  }

  return (
    <>
      <label>
        sample
        <select
          name="sample"
          value={isFile ? 'image file' : source}
          onChange={event =>
            store.setSource(parseSourceName(event.target.value))
          }
        >
          {SOURCE_NAMES.map(name => (
            <option key={name}>{name}</option>
          ))}
          {isFile && <option>image file</option>}
        </select>
      </label>
      <label>
        image file
        <input type="file" accept="image/*" onChange={selectFile} />
      </label>
    </>
  );
}
