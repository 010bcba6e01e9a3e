import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { expoFileExchange } from './expoFileExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCacheFile(fileName: string, content: string) {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return file.uri;
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

beforeEach(() => jest.mocked(shareAsync).mockClear());

test('shares the chunks of a CSV as one file', async () => {
  await expoFileExchange.shareCsv('reps.csv', async (appendText) => {
    appendText('a,b\r\n');
    appendText('1,2\r\n');
  });

  expect(await getSharedFile().text()).toBe('a,b\r\n1,2\r\n');
});

test('deletes the previous export', async () => {
  await expoFileExchange.shareCsv('first.csv', async (appendText) => appendText('a'));
  const firstFile = getSharedFile();

  await expoFileExchange.shareCsv('second.csv', async (appendText) => appendText('b'));

  expect(firstFile.exists).toBe(false);
});

test('deletes the last export on request', async () => {
  await expoFileExchange.shareCsv('reps.csv', async (appendText) => appendText('a'));

  expoFileExchange.deleteCachedFiles();

  expect(getSharedFile().exists).toBe(false);
});

test('keeps an export intact while another one runs', async () => {
  await expoFileExchange.shareCsv('reps.csv', async (appendText) => {
    appendText('a');
    await expoFileExchange.shareCsv('reps.csv', async (appendOtherText) => appendOtherText('x'));
    appendText('b');
  });

  expect(await getSharedFile().text()).toBe('ab');
});

test('shares nothing when the writer rejects', async () => {
  const sharing = expoFileExchange.shareCsv('reps.csv', () => Promise.reject(new Error('I/O')));

  await expect(sharing).rejects.toThrow('I/O');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('shares a printed PDF under the requested name', async () => {
  const uri = createCacheFile('3f2a.pdf', '%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });

  await expoFileExchange.sharePdf('report.pdf', '<p>Report</p>');

  expect(getSharedFile().name).toBe('report.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
});

test('measures a picked file whose provider reports no size', async () => {
  const asset = { name: 'squad.csv', uri: createCacheFile('copy.csv', 'Name'), lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await expoFileExchange.pickFile()).toMatchObject({ name: 'squad.csv', sizeBytes: 4 });
});

test('returns null when picking is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFileExchange.pickFile()).toBeNull();
});
