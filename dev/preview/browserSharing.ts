import type { SharingService } from '../../src/services/device/sharing';

function downloadFile(fileName: string, content: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download stands in for the share sheet. */
export const browserSharing: SharingService = {
  shareText: async text => downloadFile('shared.txt', text),
  shareJsonFile: async ({ baseName, content }) =>
    downloadFile(`${baseName}.json`, content),
};
