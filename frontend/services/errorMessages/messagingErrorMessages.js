export const messagingErrorMessages = {
  threadClosed: 'This tenancy has ended, so you can’t send messages here. Phone or email them instead.',
};
