import { printAsync } from 'expo-print';

// In points. Android takes its margins from the page's own style, and iOS from here.
const A4_LANDSCAPE = { width: 842, height: 595, orientation: 'landscape' };
const MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

/** Opens the system's print dialog, which can also save a PDF. */
export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html, ...A4_LANDSCAPE, margins: MARGINS });
  } catch (error) {
    // So iOS reports a dialog closed without printing.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
