import { useAuth } from '../../contexts/AuthContext';
import { isAgent } from '../../utils/roles';
import { formatCount } from '../../utils/text';
import { Callout, StatisticTile, TileGrid } from '../ui';

const TILES = [
  { name: 'propertyCount', labels: ['Property', 'Properties'], icon: 'home-outline', tone: 'success' },
  { name: 'tenancyCount', labels: ['Tenancy', 'Tenancies'], icon: 'key-outline', tone: 'info' },
  { name: 'tenantCount', labels: ['Tenant', 'Tenants'], icon: 'people-outline', tone: 'info' },
  {
    name: 'landlordCount',
    labels: ['Landlord', 'Landlords'],
    icon: 'person-outline',
    tone: 'success',
    isAgentOnly: true,
  },
];

export default function ImportCounts({ record }) {
  const { user } = useAuth();
  const { existingPropertyCount, existingTenancyCount, draftCount } = record;
  const existingProperties = formatCount(existingPropertyCount, 'property', 'properties');
  const existingTenancies = formatCount(existingTenancyCount, 'tenancy', 'tenancies');

  return (
    <>
      <TileGrid>
        {TILES.filter((tile) => isAgent(user) || !tile.isAgentOnly).map(
          ({ name, labels: [singular, plural], icon, tone }) => (
            <StatisticTile
              key={name}
              label={record[name] === 1 ? singular : plural}
              icon={icon}
              tone={tone}
              value={record[name].toLocaleString('en-GB')}
            />
          ),
        )}
      </TileGrid>
      {existingPropertyCount > 0 && (
        <Callout
          title="Already in Fanlight"
          message={`${existingProperties} and ${existingTenancies}. An import leaves their details as they are.`}
        />
      )}
      {draftCount > 0 && (
        <Callout
          tone="warning"
          title={`${formatCount(draftCount, 'property has', 'properties have')} no landlord`}
          message="A home waits in Drafts until you choose its owner, or import it again with a landlord’s name."
        />
      )}
    </>
  );
}
