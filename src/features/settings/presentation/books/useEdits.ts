import {useState} from 'react';

/** Keeps only the edited fields, so that saving does not undo another device's change to the rest. */
export function useEdits<Fields>() {
  const [edits, setEdits] = useState<Partial<Fields>>({});
  return {
    edits,
    isEdited: Object.keys(edits).length > 0,
    applyEdits: (fields: Partial<Fields>) => setEdits({...edits, ...fields}),
  };
}
