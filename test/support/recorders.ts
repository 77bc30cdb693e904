// Stand-ins that record their calls for a test to inspect.
import type { Notifier } from '../../src/contexts/ServicesContext';

export function createShareRecorder() {
  const messages = [];
  return { messages, shareText: async (message) => void messages.push(message) };
}

export function createPrintRecorder() {
  const documents = [];
  const recordDocument = async (html) => void documents.push(html);
  return { documents, printHtml: recordDocument, sharePdf: recordDocument };
}

/** Records shared files. The picker returns `pickedText`, or is cancelled while that is undefined. */
export function createFileRecorder() {
  const recorder = {
    sharedFiles: [],
    pickedText: undefined,
    async shareJsonFile(fileName, json) {
      recorder.sharedFiles.push({ fileName, json });
      return 'shared';
    },
    async pickFile() {
      const text = recorder.pickedText;
      if (text === undefined) return undefined;
      return { byteCount: Buffer.byteLength(text), readText: async () => text };
    },
  };
  return recorder;
}

export function createNotifierRecorder() {
  const calls = [];
  return {
    calls,
    schedule: async (id, at, text) => void calls.push({ method: 'schedule', id, at, text }),
    cancel: async (id) => void calls.push({ method: 'cancel', id }),
  } satisfies Notifier & { calls: unknown[] };
}
