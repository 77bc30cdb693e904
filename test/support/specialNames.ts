import { createSamplePlayers } from '../../dev/sample/players';

export const SPECIAL_NAMES = [
  "Dara O'Brien",
  "Rob'); DROP TABLE players;--",
  '<b>Ann</b> &amp; "Bea"',
  '<img src=x onerror=alert(1)>',
  'Zoë Åkesson-Nguyễn',
  'Sam 👩🏽‍🦰🎾',
  'ليلى حداد',
  'נועה כהן',
  '$& \\n %s ${name}',
  'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Cholmondeley',
];

export const SPECIAL_PLAYERS = createSamplePlayers(SPECIAL_NAMES.length).map((player, index) => ({
  ...player,
  name: SPECIAL_NAMES[index],
}));
