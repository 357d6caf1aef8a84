import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { useToast } from '../../../contexts/ToastContext';
import { formatAddress } from '../../../utils/addresses';
import { Button } from '../../ui';

const MAPS_URL_PREFIX = Platform.select({ android: 'geo:0,0?q=', default: 'https://maps.apple.com/?daddr=' });

/** Opens `address` in the phone's maps app. */
export default function DirectionsButton({ address }) {
  const { showToast } = useToast();

  function openMaps() {
    Linking.openURL(MAPS_URL_PREFIX + encodeURIComponent(formatAddress(address))).catch(() =>
      showToast('This device has no maps app.', 'warning'),
    );
  }

  return <Button title="Directions" icon="navigate-outline" variant="secondary" onPress={openMaps} />;
}
