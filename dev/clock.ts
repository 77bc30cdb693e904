// A clock that can be moved. Its offset from the real time survives a reload.
import type { Timestamp } from '../src/rules';

const OFFSET_KEY = 'dev.clockOffsetMs';

export function getNow(): Timestamp {
  return Date.now() + Number(localStorage.getItem(OFFSET_KEY));
}

export function setClock(now: Timestamp): void {
  localStorage.setItem(OFFSET_KEY, String(now - Date.now()));
}
