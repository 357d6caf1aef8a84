import { useNavigation } from '@react-navigation/native';

import { QuickActionTile, Section, TileGrid } from '../ui';

const ACTIONS = [
  {
    screen: 'PropertyWizard',
    title: 'Add property',
    description: 'A house, flat or HMO',
    icon: 'add-circle-outline',
    tone: 'success',
  },
  {
    screen: 'TenancyWizard',
    title: 'Add tenants',
    description: 'New or already living there',
    icon: 'person-add-outline',
    tone: 'info',
  },
  {
    screen: 'MaintenanceForm',
    title: 'Log a repair',
    description: 'With photos, even offline',
    icon: 'hammer-outline',
    tone: 'warning',
  },
  {
    screen: 'InspectionList',
    title: 'Inspections',
    description: 'Mid-term, HMO or HHSRS',
    icon: 'clipboard-outline',
    tone: 'info',
  },
  {
    screen: 'CertificateList',
    title: 'Certificates',
    description: 'Renew or upload',
    icon: 'shield-checkmark-outline',
    tone: 'success',
  },
  {
    screen: 'ImportUpload',
    title: 'Import',
    description: 'From a spreadsheet',
    icon: 'cloud-upload-outline',
    tone: 'info',
  },
];

export default function QuickActions() {
  const navigation = useNavigation();

  return (
    <Section title="Quick actions">
      <TileGrid>
        {ACTIONS.map(({ screen, ...tileProps }) => (
          <QuickActionTile key={screen} {...tileProps} onPress={() => navigation.navigate(screen)} />
        ))}
      </TileGrid>
    </Section>
  );
}
