import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Section } from '../ui';

export default function PrivacySection() {
  const navigation = useNavigation();

  return (
    <Section title="Your data">
      <RowGroup>
        <ListRow
          icon="download-outline"
          title="Export my data"
          subtitle="A copy of your details and files"
          onPress={() => navigation.navigate('DataExport')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          tone="info"
          title="Privacy notice"
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <ListRow
          icon="trash-outline"
          title="Request deletion"
          subtitle="Close your account and erase your data"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
