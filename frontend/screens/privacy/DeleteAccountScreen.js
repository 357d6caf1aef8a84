import { ERASED_POINTS, KEPT_POINTS, getImmediatePoints } from '../../components/privacy/deletionPoints';
import PointsSection from '../../components/privacy/PointsSection';
import { Button, Callout, OfflineNotice, QueryScreen, Screen } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { useDeletionPreview, useRequestDeletion } from '../../hooks/usePrivacy';
import { useRunAction } from '../../hooks/useRunAction';
import { formatDate } from '../../utils/dates';

const TITLE = 'Request deletion';

export default function DeleteAccountScreen({ navigation }) {
  const { signOut } = useAuth();
  const previewQuery = useDeletionPreview();
  const requestDeletion = useRequestDeletion();
  const runAction = useRunAction();

  async function confirmDeletion(erasureDate) {
    const isClosed = await runAction(() => requestDeletion.mutateAsync(), {
      confirmation: {
        icon: 'trash-outline',
        title: 'Delete your account?',
        message: `It closes now, and your data is erased on ${erasureDate}. You can’t undo this or export your data afterwards.`,
        confirmLabel: 'Delete for good',
        cancelLabel: 'Keep my account',
        isDestructive: true,
      },
      successMessage: 'Your account is closed. We’ve emailed you the details.',
    });
    if (isClosed) await signOut();
  }

  return (
    <QueryScreen query={previewQuery} title={TITLE}>
      {(preview) => (
        <Screen
          title={TITLE}
          footer={
            <>
              <OfflineNotice action="delete your account" />
              <Button
                title="Delete my account"
                variant="destructive"
                onPress={() => confirmDeletion(formatDate(preview.erasureDate))}
              />
            </>
          }
        >
          <Callout
            tone="warning"
            title="This can’t be undone"
            message="Save anything you want to keep first."
            action={{ title: 'Export my data', onPress: () => navigation.navigate('DataExport') }}
          />
          <PointsSection title="Straight away" tone="warning" points={getImmediatePoints(preview)} />
          <PointsSection
            title={`Erased on ${formatDate(preview.erasureDate)}`}
            tone="danger"
            points={ERASED_POINTS}
          />
          <PointsSection title="What we keep" tone="info" points={KEPT_POINTS} />
        </Screen>
      )}
    </QueryScreen>
  );
}
