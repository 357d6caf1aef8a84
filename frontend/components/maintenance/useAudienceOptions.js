import { useTenancies } from '../../hooks/useTenancies';
import { getAudienceOptions } from '../../utils/documents';
import { isClosed } from '../../utils/tenancies';

/** Return an option for each current tenancy of `propertyId`, and one for the whole of a shared house. */
export default function useAudienceOptions(propertyId) {
  const { items: tenancies } = useTenancies({ propertyId });
  return getAudienceOptions(
    tenancies.filter((tenancy) => tenancy.propertyId === propertyId && !isClosed(tenancy)),
  );
}
