import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles/theme';
import { Screen } from '../ui';
import PdfViewer from './PdfViewer';
import ShareFileButton from './ShareFileButton';

/** A Screen that is filled by the file `fileId`, with Share. */
export default function FileScreen({ fileId, ...screenProps }) {
  const insets = useSafeAreaInsets();

  return (
    <Screen
      isScrollable={false}
      actions={<ShareFileButton fileId={fileId} />}
      contentStyle={{ paddingHorizontal: spacing.sm, paddingBottom: insets.bottom }}
      {...screenProps}
    >
      <PdfViewer fileId={fileId} />
    </Screen>
  );
}
