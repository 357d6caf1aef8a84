import { useState } from 'react';

import { useStepBack } from '../../components/forms';
import { Button, EmptyState, Screen, WizardHeader } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { INTRODUCTIONS } from '../../data/introductions';
import { ROLE_LABELS } from '../../utils/roles';

export default function IntroductionScreen({ navigation }) {
  const { role } = useAuth().user;
  const [pageIndex, setPageIndex] = useState(0);
  const pages = INTRODUCTIONS[role];
  const isLastPage = pageIndex === pages.length - 1;
  const closeScreen = () => navigation.goBack();
  const showPreviousPage = () => setPageIndex(pageIndex - 1);
  useStepBack(pageIndex > 0, showPreviousPage);

  return (
    <Screen
      title="Welcome to Fanlight"
      onBack={pageIndex === 0 ? closeScreen : showPreviousPage}
      actions={!isLastPage && <Button title="Skip" variant="link" isCompact onPress={closeScreen} />}
      toolbar={<WizardHeader step={pageIndex + 1} stepCount={pages.length} stepName={ROLE_LABELS[role]} />}
      footer={
        <Button
          title={isLastPage ? 'Get started' : 'Next'}
          onPress={isLastPage ? closeScreen : () => setPageIndex(pageIndex + 1)}
        />
      }
    >
      <EmptyState {...pages[pageIndex]} />
    </Screen>
  );
}
