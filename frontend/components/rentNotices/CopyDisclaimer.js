import { formatService } from '../../utils/rentNotices';
import { AppText } from '../ui';

/** Tells a tenant that seeing a notice in the app is not service of it. */
export default function CopyDisclaimer({ notice }) {
  return (
    <AppText variant="caption">
      {`What you see here is a copy. The formal notice is the one sent to you ${formatService(notice)}.`}
    </AppText>
  );
}
