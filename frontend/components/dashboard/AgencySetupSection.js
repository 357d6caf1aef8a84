import { useNavigation } from '@react-navigation/native';

import { useAgency } from '../../hooks/useAgency';
import { ListRow, RowGroup, Section } from '../ui';

/** The steps that an admin has left before the agency's notices and PDFs are complete. */
export default function AgencySetupSection({ isNewAgency }) {
  const navigation = useNavigation();
  const { data: agency } = useAgency();
  if (!agency) return null;

  const steps = [
    !agency.address && {
      screen: 'AgencyDetails',
      icon: 'business-outline',
      title: 'Add your office address',
      subtitle: 'Shown on the notices that you serve',
    },
    isNewAgency &&
      !agency.logoFileId && {
        screen: 'AgencyBranding',
        icon: 'color-palette-outline',
        title: 'Add your logo',
        subtitle: 'On every agreement and report',
      },
    isNewAgency && {
      screen: 'AgencySettings',
      icon: 'people-outline',
      title: 'Invite your team',
    },
  ].filter(Boolean);
  if (steps.length === 0) return null;

  return (
    <Section title="Set up your agency">
      <RowGroup>
        {steps.map(({ screen, ...rowProps }) => (
          <ListRow key={screen} {...rowProps} tone="info" onPress={() => navigation.navigate(screen)} />
        ))}
      </RowGroup>
    </Section>
  );
}
