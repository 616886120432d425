import type { FileSharing } from '../../src/services/types/device';

/** Downloads the file that a phone would share. */
export const downloadFileSharing: FileSharing = {
  async shareTextFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
