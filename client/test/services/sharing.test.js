import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createSharing } from '../../src/services/sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares text as a file that holds it', async () => {
  await createSharing().shareTextFile({ fileName: 'list.txt', text: '2 lemons', mimeType: 'text/plain' });

  const [sharedUri] = shareAsync.mock.lastCall;
  expect(await new File(sharedUri).text()).toBe('2 lemons');
});

test('shares a PDF under the given file name', async () => {
  const printedFile = new File(Paths.cache, 'generated.pdf');
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

  await createSharing().sharePdf({ fileName: 'plan.pdf', html: '<p>Plan</p>' });

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/plan\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('treats a closed print dialog as success', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(createSharing().printHtml('<p>List</p>')).resolves.toBeUndefined();
});

test('reports any other print failure', async () => {
  printAsync.mockRejectedValue(new Error('No printer'));

  await expect(createSharing().printHtml('<p>List</p>')).rejects.toThrow('No printer');
});
