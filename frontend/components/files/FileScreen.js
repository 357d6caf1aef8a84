import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles/theme';
import { Screen } from '../ui';
import PdfViewer from './PdfViewer';
import ShareFileButton from './ShareFileButton';

/** A Screen that is filled by the file `fileId`, with Share. `onLoad` is PdfViewer's. */
export default function FileScreen({ fileId, onLoad, ...screenProps }) {
  const insets = useSafeAreaInsets();

  return (
    <Screen
      isScrollable={false}
      actions={<ShareFileButton fileId={fileId} />}
      contentStyle={{ paddingHorizontal: spacing.sm, paddingBottom: screenProps.footer ? 0 : insets.bottom }}
      {...screenProps}
    >
      <PdfViewer fileId={fileId} onLoad={onLoad} />
    </Screen>
  );
}
