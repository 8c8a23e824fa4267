import type { DocumentService, PickedFile } from '@pinecap/mobile/shared/platform';

export function createBrowserDocumentService(): DocumentService {
  return {
    pickFile: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
          const file = input.files?.[0];
          resolve(file ? mapFile(file) : null);
        });
        input.click();
      }),
    async shareFile({ fileName, mimeType, text }) {
      downloadBlob(new Blob([text], { type: mimeType }), fileName);
    },
    async shareDownload({ url, headers, fileName }) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`download failed with status ${response.status}`);
      downloadBlob(await response.blob(), fileName);
    },
  };
}

/** The preview has no share sheet, so it saves the file as a download. */
function downloadBlob(blob: Blob, fileName: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

function mapFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readText: () => file.text(),
  };
}
