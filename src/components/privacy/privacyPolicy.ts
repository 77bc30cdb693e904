// legal/privacy.md publishes the same text, and a test keeps the two equal.
import type { IconName } from '../kit';

interface PolicySection {
  title: string;
  icon: IconName;
  paragraphs: string[];
}

export const PRIVACY_SUMMARY =
  'Drawsheet has no accounts, no adverts and no tracking. It sends nothing to us, so we never see your players or results.';

export const PRIVACY_SECTIONS: PolicySection[] = [
  {
    title: 'What the app keeps',
    icon: 'phone-portrait-outline',
    paragraphs: [
      'Drawsheet keeps what you enter: each player’s name, gender, level and rating, and your events with their draws, scores and changes. It also remembers your last choices and any event that you have not finished setting up.',
      'All of this is in the app’s own storage on your phone. Drawsheet has no password of its own, so anyone who can unlock your phone can open it.',
    ],
  },
  {
    title: 'Permissions',
    icon: 'shield-checkmark-outline',
    paragraphs: [
      'Drawsheet works without the internet and asks for no permissions. It cannot see your contacts, photos or location, and it reads a file only when you choose one.',
    ],
  },
  {
    title: 'When you share',
    icon: 'share-outline',
    paragraphs: [
      'When you share, copy or print something, or save a backup, it goes only to the app, printer or place that you choose. From then on, that service’s privacy terms apply.',
      'Summaries and printouts show players’ names and results. A backup holds all your players and events and has no password, so keep it somewhere private.',
    ],
  },
  {
    title: 'Your phone’s own backups',
    icon: 'cloud-outline',
    paragraphs: [
      'On an iPhone or iPad, your players and events are included when the device is backed up to iCloud or a computer. You can leave Drawsheet out of iCloud backups in the device’s iCloud settings.',
      'On Android, Drawsheet is left out of Google’s cloud backup. Some phones still copy it when you transfer everything directly to a new phone.',
    ],
  },
  {
    title: 'Changing and deleting',
    icon: 'trash-outline',
    paragraphs: [
      'You can edit any player and delete any event. A player who is in an event can be archived, and can be deleted once those events are deleted.',
      'When you restore a backup, the data it replaces is kept under Replaced data in Settings, where you can delete it. A copy of a PDF or backup file stays in the app’s temporary storage until the phone clears it.',
      'Deleting the app deletes everything it keeps on your phone. Backups, and anything you have shared, stay where they are until you delete them there.',
    ],
  },
  {
    title: 'Your players',
    icon: 'people-outline',
    paragraphs: [
      'You decide whose details to enter and who sees their results. Tell your players what you keep, and ask a parent or guardian before you share a junior’s name.',
    ],
  },
];
