import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Files } from '../contexts/ServicesContext';

export const files: Files = {
  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    // Only iOS reports a dismissal, and only through React Native's Share.
    if (Platform.OS === 'ios') {
      const { action } = await Share.share({ url: file.uri });
      return action === Share.sharedAction ? 'shared' : 'dismissed';
    }
    await shareAsync(file.uri, { dialogTitle: fileName, mimeType: 'application/json' });
    return 'unknown';
  },

  async pickFile() {
    // There is no MIME type filter, because chat apps and cloud drives relabel JSON files.
    const { assets } = await getDocumentAsync();
    const asset = assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
