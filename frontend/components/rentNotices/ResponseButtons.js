import { useAdapters } from '../../contexts/AdaptersContext';
import { useNetwork } from '../../contexts/NetworkContext';
import { useToast } from '../../contexts/ToastContext';
import { useRentNoticeAction } from '../../hooks/useRentNotices';
import { formatNewRent, formatTribunalDeadline } from '../../utils/rentNotices';
import { ReasonSheet } from '../forms';
import { useDisclosure } from '../modals';
import { Button, OfflineNotice, TileGrid } from '../ui';

/** Accept and Challenge, while the tenant may respond. The sheets stay mounted so that they can close. */
export default function ResponseButtons({ notice }) {
  const { isOnline } = useNetwork();
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const acceptMutation = useRentNoticeAction(notice.id, 'accept');
  const challengeMutation = useRentNoticeAction(notice.id, 'challenge');
  const acceptSheet = useDisclosure();
  const challengeSheet = useDisclosure();

  async function sendResponse(mutation, note, message) {
    await mutation.mutateAsync({ note });
    haptics.playLightImpact();
    showToast(message);
  }

  const sheetProps = { label: 'Note for your landlord', isOptional: true };
  return (
    <>
      {notice.actions.includes('respond') && (
        <>
          <OfflineNotice action="respond" />
          <TileGrid gap="sm">
            <Button
              title="Challenge"
              variant="secondary"
              isDisabled={!isOnline}
              onPress={challengeSheet.open}
            />
            <Button title="Accept" isDisabled={!isOnline} onPress={acceptSheet.open} />
          </TileGrid>
        </>
      )}
      <ReasonSheet
        {...acceptSheet.sheetProps}
        {...sheetProps}
        title="Accept the new rent?"
        message={`You’ll pay ${formatNewRent(notice)}. Remember to change your standing order, and to report it if you claim Universal Credit or Housing Benefit.`}
        submitLabel="Accept the new rent"
        onSubmit={(note) => sendResponse(acceptMutation, note, 'You’ve accepted the new rent.')}
      />
      <ReasonSheet
        {...challengeSheet.sheetProps}
        {...sheetProps}
        title="Challenge the increase"
        message={`This tells your landlord. It is not an application to the tribunal. For a tribunal to decide your rent, it must receive form MR1 from you by ${formatTribunalDeadline(notice)}.`}
        placeholder="For example, what similar homes nearby cost"
        submitLabel="Tell my landlord"
        onSubmit={(note) => sendResponse(challengeMutation, note, 'We’ve told your landlord.')}
      />
    </>
  );
}
