import FileImage from './FileImage';
import LocalImage from './LocalImage';

/** `photo` is a file id on the server, or a LocalFile that is still on the phone. */
export default function Photo({ photo, size, ...frameProps }) {
  if (typeof photo === 'string') return <FileImage fileId={photo} size={size} {...frameProps} />;
  return <LocalImage file={photo} {...frameProps} />;
}
