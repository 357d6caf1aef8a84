export const fakeHaptics = {
  playLightImpact: async () => {},
};
