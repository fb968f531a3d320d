import type {DocumentKind, LocalFile, PickerService} from '../../src/services/types';
import {toLocalFile} from './browserFiles';

const ACCEPTED_TYPES: Record<DocumentKind, string> = {
  image: 'image/*',
  pdf: '.pdf',
  csv: '.csv,.tsv,.txt',
};

function chooseFiles(accept: string, multiple: boolean): Promise<LocalFile[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(file => toLocalFile(file, file.name)));
      input.remove();
    };
    // A detached input can be garbage-collected while its dialog is open.
    document.body.append(input);
    input.click();
  });
}

export const browserPickers: PickerService = {
  pickPhotos: () => chooseFiles(ACCEPTED_TYPES.image, true),
  pickDocument: async kinds =>
    (await chooseFiles(kinds.map(kind => ACCEPTED_TYPES[kind]).join(), false))[0] ?? null,
};
