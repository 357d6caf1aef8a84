import { useNavigation } from '@react-navigation/native';

import { useInspections } from '../../hooks/useInspections';
import { Section } from '../ui';
import InspectionCard from './InspectionCard';

/** The latest report that is shared with the tenant. Renders nothing without one. */
export default function TenantReportsSection() {
  const navigation = useNavigation();
  const { items } = useInspections();
  if (items.length === 0) return null;

  const seeAll = { title: 'See all', onPress: () => navigation.navigate('InspectionList') };
  return (
    <Section title="Inspection reports" action={items.length > 1 ? seeAll : undefined}>
      <InspectionCard inspection={items[0]} />
    </Section>
  );
}
