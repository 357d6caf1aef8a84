function createTaskKind(icon, title) {
  return { icon, title, getPath: (task) => `agreements/${task.refId}`, dateLabel: 'Starts' };
}

export const agreementsTaskKinds = {
  agreementToSend: createTaskKind('paper-plane-outline', 'Send the agreement'),
  agreementToSign: createTaskKind('create-outline', 'Sign the agreement'),
  agreementAwaitingSignature: createTaskKind('hourglass-outline', 'Waiting for signatures'),
  agreementDeclined: createTaskKind('close-circle-outline', 'An agreement was declined'),
};
