import { useNavigation } from '@react-navigation/native';

import { useAuth } from '../../contexts/AuthContext';
import { useLatestAgreement } from '../../hooks/useAgreements';
import { isManager } from '../../utils/roles';
import { ListCard, QueryState, Section } from '../ui';
import AgreementLink from './AgreementLink';

export default function TenancyAgreementSection({ tenancy }) {
  const latestQuery = useLatestAgreement(tenancy.id);
  const { agreement } = latestQuery;
  const isDraft = tenancy.status === 'draft';

  return (
    <Section title="Agreement">
      <QueryState query={latestQuery} isCompact>
        {() =>
          agreement ? (
            <AgreementLink agreement={agreement} canReplace={isDraft} buttonVariant="tinted" />
          ) : (
            <NoAgreementCard tenancyId={tenancy.id} isDraft={isDraft} />
          )
        }
      </QueryState>
    </Section>
  );
}

function NoAgreementCard({ tenancyId, isDraft }) {
  const navigation = useNavigation();
  const { user } = useAuth();

  if (isDraft && isManager(user)) {
    return (
      <ListCard
        icon="create-outline"
        title="Create the agreement"
        subtitle="Use our template or your own PDF. Everyone signs in the app."
        onPress={() => navigation.navigate('AgreementBuilder', { tenancyId })}
      />
    );
  }
  return (
    <ListCard
      icon="document-text-outline"
      tone="neutral"
      title={isDraft ? 'Not sent yet' : 'No agreement'}
      subtitle={isDraft ? 'We’ll tell you when it’s ready to sign.' : 'None was signed in the app.'}
    />
  );
}
