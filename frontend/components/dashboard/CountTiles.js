import { useOpenPath } from '../../hooks/useOpenPath';
import { StatisticTile, TileGrid } from '../ui';

const COUNTS = [
  { field: 'propertyCount', label: 'Properties', icon: 'home-outline', tone: 'success', path: 'properties' },
  {
    field: 'openMaintenanceCount',
    label: 'Open repairs',
    icon: 'construct-outline',
    tone: 'warning',
    path: 'maintenance-requests',
  },
  {
    field: 'ordersAwaitingReplyCount',
    label: 'Orders awaiting a reply',
    icon: 'cube-outline',
    tone: 'info',
    path: 'services?segment=orders',
  },
  {
    field: 'agreementsAwaitingSignatureCount',
    label: 'Agreements awaiting signature',
    icon: 'create-outline',
    tone: 'info',
    path: 'agreements',
  },
];

export default function CountTiles({ dashboard }) {
  const openPath = useOpenPath();

  return (
    <TileGrid>
      {COUNTS.map(({ field, path, ...tileProps }) => (
        <StatisticTile key={field} {...tileProps} value={dashboard[field]} onPress={() => openPath(path)} />
      ))}
    </TileGrid>
  );
}
