import { StyleSheet } from 'react-native';

import SignInToolsSlot from '../../components/accounts/SignInToolsSlot';
import { AppText, BrandMark, Button, Callout, OptionCard, Screen, Stack } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { spacing } from '../../styles/theme';

export default function WelcomeScreen({ navigation }) {
  const { wasSessionRevoked } = useAuth();

  return (
    <Screen footer={<Button title="Sign in" onPress={() => navigation.navigate('SignIn')} />}>
      <Stack gap="sm" align="center" style={styles.brand}>
        <BrandMark size={120} />
        <AppText variant="amount" role="heading">
          Fanlight
        </AppText>
        <AppText align="center">Let homes, sign agreements and sort repairs, all in one place.</AppText>
      </Stack>
      {wasSessionRevoked && (
        <Callout
          tone="warning"
          title="You’ve been signed out"
          message="Your session ended or your access changed. Sign in again to carry on."
        />
      )}
      <Stack>
        <OptionCard
          icon="home-outline"
          title="I’m a landlord"
          description="Manage your own homes, with or without an agent."
          onPress={() => navigation.navigate('Register', { role: 'landlord' })}
        />
        <OptionCard
          icon="business-outline"
          tone="info"
          title="I run a letting agency"
          description="Set up your agency and invite your team."
          onPress={() => navigation.navigate('Register', { role: 'agentAdmin' })}
        />
        <OptionCard
          icon="mail-open-outline"
          tone="warning"
          title="I have an invite"
          description="For tenants, agency staff and suppliers."
          onPress={() => navigation.navigate('InviteLink')}
        />
      </Stack>
      <Button
        title="Privacy notice"
        variant="link"
        isCompact
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
      <SignInToolsSlot />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
