import { LinkingContext, getStateFromPath, useLinkTo } from '@react-navigation/native';
import { use } from 'react';

/** Return `openPath(path)`, which opens `tenancies/ID` and returns whether the active role has that route. */
export function useOpenPath() {
  const { options } = use(LinkingContext);
  const linkTo = useLinkTo();

  return (path) => {
    const absolutePath = path.startsWith('/') ? path : `/${path}`;
    if (!getStateFromPath(absolutePath, options.config)) return false;
    linkTo(absolutePath);
    return true;
  };
}
