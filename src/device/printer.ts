import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Printer } from '../contexts/ServicesContext';

// A4 in points. iOS takes its margins from here; Android takes them from the page's CSS.
const PAGE = { width: 595, height: 842, margins: { top: 28, right: 28, bottom: 28, left: 28 } };

export const printer: Printer = {
  async printHtml(html) {
    try {
      await Print.printAsync({ html, ...PAGE });
    } catch (error) {
      // iOS rejects with this code when the print dialog is cancelled.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  async sharePdf(html, title) {
    const { uri } = await Print.printToFileAsync({ html, ...PAGE });
    const pdf = new File(Paths.cache, 'Drawsheet.pdf');
    await new File(uri).move(pdf, { overwrite: true });
    await shareAsync(pdf.uri, {
      dialogTitle: title,
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
};
