import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '@/interfaces/FileExchange';

const A4_SIZE_POINTS = { width: 595, height: 842 };

/**
 * Returns the location of `fileName` in an emptied cache directory. A file is deleted by the next
 * exchange, not by its own: on Android the receiving app reads it after `shareAsync` resolves.
 */
function allocateCacheFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exchange');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

export const expoFileExchange: FileExchange = {
  async pickFile() {
    // No type filter: Android providers label CSV files with many different MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = allocateCacheFile('picked');
    await new File(asset.uri).move(file);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async shareCsv(fileName, writeContent) {
    const file = allocateCacheFile(fileName);
    file.create();
    await writeContent((text) => file.write(text, { append: true }));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
    // The printed file has a random name, which the recipient would see.
    const file = allocateCacheFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
