import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function triggerHaptic(): void {
  // On Android, impactAsync needs the VIBRATE permission and performAndroidHapticsAsync does not.
  void (Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
}
