import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '@/interfaces/FileExchange';

const DIRECTORY_NAME = 'exchange';
const A4_SIZE_POINTS = { width: 595, height: 842 };
const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

let startedCount = 0;
let finishedCount = 0;

function deleteCachedFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/**
 * Runs `task` with an unused location for `fileName` in the cache. The file is deleted by a later
 * call, not by this one: on Android the receiving app reads it after `shareAsync` resolves.
 */
async function runWithCacheFile<T>(fileName: string, task: (file: File) => Promise<T>): Promise<T> {
  if (startedCount === finishedCount) deleteCachedFiles();
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, String(startedCount));
  directory.create({ intermediates: true });
  startedCount++;
  try {
    return await task(new File(directory, fileName));
  } finally {
    finishedCount++;
  }
}

export const expoFileExchange: FileExchange = {
  deleteCachedFiles,

  async pickFile() {
    // No type filter: Android providers label CSV files with many different MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    return runWithCacheFile('picked', async (file) => {
      await new File(asset.uri).move(file);
      return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
    });
  },

  shareCsv(fileName, writeContent) {
    return runWithCacheFile(fileName, async (file) => {
      file.create();
      await writeContent((text) => file.write(text, { append: true }));
      await shareAsync(file.uri, CSV_TYPE);
    });
  },

  sharePdf(fileName, html) {
    return runWithCacheFile(fileName, async (file) => {
      const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
      // The printed file has a random name, which the recipient would see.
      await new File(uri).move(file);
      await shareAsync(file.uri, PDF_TYPE);
    });
  },
};
