import type { Services } from '../src/contexts/ServicesContext';
import type { Club } from '../src/storage/club';
import { getClub } from './browserClub';
import { browserFiles } from './browserFiles';
import { BrowserPager } from './BrowserPager';
import { getNow } from './clock';
import { loadSampleClub } from './sample/loadSampleClub';
import { showDialog } from './showDialog';

const isSampleRequested = new URLSearchParams(location.search).has('sample');

async function openClub(): Promise<Club> {
  const club = await getClub();
  if (isSampleRequested) await loadSampleClub(club);
  return club;
}

function showSharedText(message: string): Promise<void> {
  const text = Object.assign(document.createElement('pre'), { textContent: message });
  text.style.cssText = 'max-height: 65vh; overflow: auto; white-space: pre-wrap; font: inherit';
  return showDialog('Share sheet', text);
}

function showPrintPreview(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    title: 'Printed page',
  });
  frame.style.cssText = 'width: 100%; height: 65vh; border: 1px solid #ccc';
  return showDialog('Print preview', frame);
}

export const browserServices: Services = {
  openClub,
  getNow,
  shareText: showSharedText,
  triggerHaptic: () => undefined,
  printer: { printHtml: showPrintPreview, sharePdf: showPrintPreview },
  files: browserFiles,
  Pager: BrowserPager,
};
