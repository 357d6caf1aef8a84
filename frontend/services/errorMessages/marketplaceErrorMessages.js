export const marketplaceErrorMessages = {};
