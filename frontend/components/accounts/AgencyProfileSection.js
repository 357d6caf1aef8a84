import { useNavigation } from '@react-navigation/native';

import { formatAddress } from '../../utils/addresses';
import { joinDetails } from '../../utils/text';
import { ListRow, RowGroup } from '../ui';

export default function AgencyProfileSection({ agency, isEditable }) {
  const navigation = useNavigation();
  const createNavigationHandler = (routeName) =>
    isEditable ? () => navigation.navigate(routeName) : undefined;

  return (
    <RowGroup>
      <ListRow
        icon="business-outline"
        title="Agency details"
        subtitle={agency.address ? formatAddress(agency.address) : 'No office address yet'}
        caption={agency.outOfHoursPhone && `Out of hours: ${agency.outOfHoursPhone}`}
        onPress={createNavigationHandler('AgencyDetails')}
      />
      <ListRow
        icon="color-palette-outline"
        tone="info"
        title="Logo and footer"
        subtitle={joinDetails(
          agency.logoFileId ? 'Logo added' : 'No logo',
          agency.reportFooter ? 'Footer added' : 'No footer',
        )}
        onPress={createNavigationHandler('AgencyBranding')}
      />
    </RowGroup>
  );
}
