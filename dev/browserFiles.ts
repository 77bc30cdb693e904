import type { Files } from '../src/contexts/ServicesContext';

/** A download stands in for the share sheet, and a file input for the system picker. */
export const browserFiles: Files = {
  async shareJsonFile(fileName, json) {
    const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return 'shared';
  },

  pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    return new Promise((resolve) => {
      input.oncancel = () => resolve(undefined);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file && { byteCount: file.size, readText: () => file.text() });
      };
      input.click();
    });
  },
};
