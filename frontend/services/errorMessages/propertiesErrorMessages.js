export const propertiesErrorMessages = {};
