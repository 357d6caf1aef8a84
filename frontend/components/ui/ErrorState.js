import { getErrorMessage } from '../../services/errorMessages';
import EmptyState from './EmptyState';
import useAnnouncement from './useAnnouncement';

const REFUSAL_STATES = {
  403: { illustration: 'locked', title: 'No access' },
  404: { illustration: 'search', title: 'Not found' },
};

export function isRefusal(error) {
  return error?.status in REFUSAL_STATES;
}

export default function ErrorState({ error, onRetry, isCompact }) {
  const message = getErrorMessage(error);
  useAnnouncement(message);
  const stateProps = isRefusal(error)
    ? { ...REFUSAL_STATES[error.status], tone: 'neutral' }
    : {
        illustration: 'error',
        tone: 'danger',
        title: 'This didn’t load',
        action: { title: 'Retry', icon: 'refresh', variant: 'secondary', onPress: () => onRetry() },
      };

  return <EmptyState {...stateProps} message={message} isCompact={isCompact} />;
}
