import type { DocumentPicker } from '../../src/adapters/types';

export const browserDocumentPicker: DocumentPicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, sizeBytes: file.size, content: file } : null);
      };
      input.click();
    }),
};
