// Recognises the parts of a chat message: list markers, section headings and conversation.
import { normalizeName, toSearchKey } from '../common';
import { parseGender } from './pastedValues';
import { quoteText, type PastedPlayer } from './rosterReading';

/** "[09/01/2027, 18:02] Sam: " or "09/01/2027, 18:02 - Sam: ", which WhatsApp adds to copies. */
const SENDER_PREFIX =
  /^\u200e?(\[\d[\d/.:, \u202fapm-]{3,28}\]|\d[\d/.]{5,9},? [\d:]{4,8}(\s?[ap]m)? -) [^:\n]{1,60}: ?/gim;

/** "1.", "1)", "(1)", "#1", "1 -" and "1 ", but not the start of "7.30" or "7pm". */
const NUMBER_MARKER = /^[#(]?\d{1,4}(?: ?[.):\]–—-]+(?!\d)| |$|(?=\p{Lu}\p{Ll}))/u;
const KEYCAP_MARKER = /^(?:\d\ufe0f?\u20e3)+/;
const BULLET_MARKER =
  /^(?:[-–—•·‣⁃◦●○■□☐✓→➤>+]|\*(?!\*?[^* ][^*]*\*)|\[[ x]?\]|(?![❌✖🚫])\p{Extended_Pictographic}[\ufe0f\u200d\p{Emoji_Modifier}]*)+/u;

/** The emoji that introduce an event's date, time, venue, level or price. */
const EVENT_DETAIL_MARKER = /^[📅📆🗓📍📊⏰⏱🕐-🕧💷💶💰]/u;

const SENTENCE_WORDS =
  /\b(hello|hi (all|guys|folks)|everyone|anyone|please|pls|thanks|thank you|cheers|see you|let me|sign up|bring|needed|sorry|im in|count me|me too|names|for|with|is|are|your|we|this)\b/;
const TITLE_WORDS =
  /\b((mon|tues|wednes|thurs|fri|satur|sun)days?|today|tonight|tomorrow|morning|evening|night|tennis|padel|pickleball|singles|doubles|mixed|mix in|americano|social|session|tournament|championships?|league|club|cup|list|roster|entries|members|players|courts|spaces|(court|box|group|division) \w{1,2}|\d+ ?[ap]m)\b/;

const ABSENT_HEADING =
  /^(reserves?( list)?|subs?|substitutes?|wait(ing)? ?list|waiting|stand ?by|maybes?|out|apologies|declined|unanswered|unavailable|not (playing|going|available|coming)|(cant|cannot) (make it|play))$/;
const PRESENT_HEADING =
  /^(names?|players?|members?|entries|pairs|teams|in|playing|going|confirmed|attending)$/;

export interface ListLine {
  /** Counted from 1. */
  line: number;
  /** The line without its marker and bold or italic marks. */
  text: string;
  hasMarker: boolean;
}

/** Returns the first `maxLineCount` non-empty lines of `text`. */
export function splitListLines(text: string, maxLineCount: number): ListLine[] {
  const lines: ListLine[] = [];
  for (const [index, rawLine] of text.split('\n').entries()) {
    if (lines.length === maxLineCount) break;
    const content = stripEmphasis(normalizeName(rawLine));
    if (content === '') continue;
    const item = stripListMarker(content);
    lines.push({ line: index + 1, text: item, hasMarker: item !== content });
  }
  return lines;
}

export function stripSenders(text: string): string {
  return text.replace(SENDER_PREFIX, '');
}

/** Removes a leading number or bullet, and any bold or italic marks around the rest. */
export function stripListMarker(text: string): string {
  if (EVENT_DETAIL_MARKER.test(text)) return text;
  const item = [KEYCAP_MARKER, NUMBER_MARKER, BULLET_MARKER].reduce(
    (rest, marker) => rest.replace(marker, '').trim(),
    text,
  );
  return stripEmphasis(item);
}

/** Whether `text` reads as a sentence. Such text is not a name even after a list marker. */
export function isSentence(text: string): boolean {
  return SENTENCE_WORDS.test(toSearchKey(text));
}

/** Whether `text` reads as a sentence or a title. A name can match, as "Sunday Bello" does. */
export function isChatText(text: string): boolean {
  return EVENT_DETAIL_MARKER.test(text) || isSentence(text) || TITLE_WORDS.test(toSearchKey(text));
}

/** Returns the fields that a heading gives the players below it, or undefined for any other line. */
export function parseSectionHeading(text: string): Partial<PastedPlayer> | undefined {
  const label = text.replace(/\([^()]*\)|[^\p{L}\d '’-]/gu, '').trim();
  const key = toSearchKey(label);
  if (ABSENT_HEADING.test(key)) return { exclusionReason: `Listed under ${quoteText(label)}` };
  if (PRESENT_HEADING.test(key)) return {};
  const gender = /(s|men)$/.test(key) ? parseGender(key) : undefined;
  return gender && { gender };
}

function stripEmphasis(text: string): string {
  return text.replace(/^(\*\*|[*_"])([^*_"]+)\1$/, '$2').trim();
}
