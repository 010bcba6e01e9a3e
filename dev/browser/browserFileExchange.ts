import { noop } from 'es-toolkit';
import type { FileExchange, PickedFile } from '@/interfaces/FileExchange';

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Picks with a file input and shares by downloading. */
export const browserFileExchange: FileExchange = {
  // A download leaves no copy in the app.
  deleteCachedFiles: noop,

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
      input.click();
    });
  },

  async shareCsv(fileName, writeContent) {
    const chunks: string[] = [];
    await writeContent((text) => chunks.push(text));
    downloadBlob(fileName, new Blob(chunks, { type: 'text/csv' }));
  },

  // A web page cannot print to a file, so the preview downloads the report's HTML.
  sharePdf(fileName, html) {
    downloadBlob(`${fileName}.html`, new Blob([html], { type: 'text/html' }));
    return Promise.resolve();
  },
};
