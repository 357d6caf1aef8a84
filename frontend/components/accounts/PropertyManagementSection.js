import { useAuth } from '../../contexts/AuthContext';
import { usePropertyManagement } from '../../hooks/useAppointments';
import { isAgent } from '../../utils/roles';
import { QueryState, Section } from '../ui';
import AgencyCard from './AgencyCard';
import OwnerCard from './OwnerCard';

/** The other party to a property: its owner for an agent, and its agency for a landlord. */
export default function PropertyManagementSection({ property }) {
  const { user } = useAuth();
  const managementQuery = usePropertyManagement(property.id);
  const PartyCard = isAgent(user) ? OwnerCard : AgencyCard;

  return (
    <Section title={isAgent(user) ? 'Owner' : 'Letting agency'}>
      <QueryState query={managementQuery} isCompact>
        {(management) => <PartyCard property={property} management={management} />}
      </QueryState>
    </Section>
  );
}
