import { useDownloadedImage } from '../../hooks/useFiles';
import ImageFrame from './ImageFrame';

/** An image on the server, cached on the phone. `size` is thumbnail, preview or full. */
export default function FileImage({ fileId, size = 'thumbnail', ...frameProps }) {
  return <ImageFrame query={useDownloadedImage(fileId, size)} {...frameProps} />;
}
