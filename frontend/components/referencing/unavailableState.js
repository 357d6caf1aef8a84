/** EmptyState props for a server that has no payment gateway or no referencing provider. */
export const UNAVAILABLE_STATE = {
  illustration: 'locked',
  title: 'Referencing is unavailable',
  message: 'References can’t be ordered here at the moment. You can still attach one from another provider.',
};
