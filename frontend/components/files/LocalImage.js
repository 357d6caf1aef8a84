import { useLocalFileUri } from '../../hooks/useFiles';
import ImageFrame from './ImageFrame';

/** The image in the LocalFile `file`. */
export default function LocalImage({ file, ...frameProps }) {
  return <ImageFrame query={useLocalFileUri(file)} {...frameProps} />;
}
