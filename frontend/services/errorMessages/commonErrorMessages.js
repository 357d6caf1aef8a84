export const commonErrorMessages = {
  networkError: 'We couldn’t reach Fanlight. Check your connection and try again.',
  timeout: 'Fanlight is taking too long to answer. Check your connection and try again.',
};
