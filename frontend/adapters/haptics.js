import * as Haptics from 'expo-haptics';

export const haptics = {
  playLightImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};
