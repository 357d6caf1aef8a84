import PointsSection from '../../components/privacy/PointsSection';
import { PRIVACY_NOTICE_SECTIONS } from '../../components/privacy/privacyNoticeSections';
import { AppText, Heading, ListCard, QueryState, Screen, Section } from '../../components/ui';
import { useContactLinks } from '../../hooks/useContactLinks';
import { usePrivacyContact } from '../../hooks/usePrivacy';

export default function PrivacyNoticeScreen() {
  const { composeEmail } = useContactLinks();
  const contactQuery = usePrivacyContact();

  return (
    <Screen title="Privacy notice">
      <Heading
        title="How Fanlight uses your data"
        message="We hold only what letting a home needs, and you can take it or erase it."
      />
      {PRIVACY_NOTICE_SECTIONS.map((section) => (
        <PointsSection key={section.title} {...section} />
      ))}
      <Section title="Questions and complaints">
        <QueryState query={contactQuery} isCompact>
          {({ email }) => (
            <ListCard
              icon="mail-outline"
              title={email}
              subtitle="Email us about your data"
              onPress={() => composeEmail(email)}
            />
          )}
        </QueryState>
        <AppText>
          You can also complain to the Information Commissioner’s Office, at ico.org.uk or on 0303 123 1113.
        </AppText>
      </Section>
    </Screen>
  );
}
