// A position is a line of a bracket draw, or an index into the concatenated groups of a group draw.
import type { Draw } from '../model';

/** The entry id at each position. `null` is a bye. */
export function listPositions({ lines, groups }: Draw): (string | null)[] {
  return [...lines, ...groups.flat()];
}

/** Returns `draw` with `position` holding `entryId`. Only a line can hold a bye. */
export function setPosition(draw: Draw, position: number, entryId: string | null): Draw {
  let groupStart = 0;
  const groups = draw.groups.map((group) => {
    const indexInGroup = position - groupStart;
    groupStart += group.length;
    return group.map((id, index) => (index === indexInGroup && entryId ? entryId : id));
  });
  return { lines: draw.lines.map((id, index) => (index === position ? entryId : id)), groups };
}
