import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { getShareDirectory } from './fileSystem';

export function createSharing() {
  /** expo-sharing takes only files, so the text is written to the cache directory first. */
  async function shareTextFile({ fileName, text, mimeType }) {
    const file = new File(getShareDirectory(), fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  }

  async function sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html });
    const file = new File(getShareDirectory(), fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  }

  async function printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') {
        throw error;
      }
    }
  }

  return {
    shareTextFile,
    sharePdf,
    printHtml,
    shareText: (text) => Share.share({ message: text }),
    copyText: (text) => setStringAsync(text),
    readCopiedText: () => getStringAsync(),
    openUrl: (url) => Linking.openURL(url),
  };
}
