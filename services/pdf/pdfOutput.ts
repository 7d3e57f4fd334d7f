import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { appLog } from '../../utils/appLog';
import { PAGE } from './pageLayout';

/** Where expo-print writes, on both platforms. */
const PRINT_FOLDER = 'Print';

/** Android's share sheet closes before the chosen app has read the file, so a PDF stays until the next one or sign-out. */
export function discardPdfs(): void {
  const folder = new Directory(Paths.cache, PRINT_FOLDER);
  try {
    if (folder.exists) folder.delete();
  } catch (error) {
    appLog.warn('An earlier PDF could not be deleted', error);
  }
}

/** Makes the PDF, and resolves with the function that hands it to the share sheet. */
export async function preparePdf(html: string, name: string): Promise<() => Promise<void>> {
  discardPdfs();
  const { width, height, margin } = PAGE;
  // Android takes its margins from the page's own styles, iOS from these.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const file = new File((await printToFileAsync({ html, width, height, margins, textZoom: 100 })).uri);
  file.rename(`${name}.pdf`);
  return () => shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
