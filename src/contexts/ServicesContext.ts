// The platform services that an entry point hands to the app.
import { createContext, type ComponentType, type ReactElement } from 'react';

import type { Timestamp } from '../rules';
import type { Club } from '../storage/club';
import { useRequiredContext } from './useRequiredContext';

export interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** One keyed element per page. */
  children: ReactElement[];
}

export interface Printer {
  /** Opens the system print dialog. */
  printHtml(html: string): Promise<void>;
  /** Renders `html` to a PDF and opens the share sheet, from which it can be saved. */
  sharePdf(html: string, title: string): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Hands a JSON file to the share sheet. Android does not report whether it was shared. */
  shareJsonFile(fileName: string, json: string): Promise<'shared' | 'dismissed' | 'unknown'>;
  /** Opens the system file picker. Resolves to undefined if it is cancelled. */
  pickFile(): Promise<PickedFile | undefined>;
}

/** The interface for local reminders. No feature schedules one. */
export interface Notifier {
  schedule(id: string, at: Timestamp, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
}

export interface Services {
  openClub(): Promise<Club>;
  getNow(): Timestamp;
  /** Opens the share sheet. Resolves whether the text is shared or the sheet is dismissed. */
  shareText(message: string): Promise<void>;
  triggerHaptic(): void;
  printer: Printer;
  files: Files;
  Pager: ComponentType<PagerProps>;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
