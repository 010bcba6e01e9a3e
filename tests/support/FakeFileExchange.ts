import type { ContentWriter, FileExchange, PickedFile } from '@/interfaces/FileExchange';

export class FakeFileExchange implements FileExchange {
  /** The shared files in order; a PDF's `content` is its HTML. */
  readonly sharedFiles: { fileName: string; content: string }[] = [];
  /** While set, sharing rejects with this error. */
  shareError: Error | null = null;
  private nextPickedFile: PickedFile | null = null;

  /** Sets the file that `pickFile` returns. Without one, the user cancels. */
  setPickedFile(name: string, content: string | Uint8Array) {
    const bytes = Uint8Array.from(typeof content === 'string' ? Buffer.from(content) : content);
    this.nextPickedFile = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  }

  readonly pickFile = async () => this.nextPickedFile;

  readonly shareCsv = async (fileName: string, writeContent: ContentWriter) => {
    const chunks: string[] = [];
    await writeContent((text) => chunks.push(text));
    this.recordFile(fileName, chunks.join(''));
  };

  readonly sharePdf = async (fileName: string, html: string) => this.recordFile(fileName, html);

  readonly deleteCachedFiles = () => {
    this.sharedFiles.length = 0;
  };

  private recordFile(fileName: string, content: string) {
    if (this.shareError) throw this.shareError;
    this.sharedFiles.push({ fileName, content });
  }
}
