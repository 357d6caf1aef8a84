import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import { readIsIntroductionSeen, storeIntroductionSeen } from '../services/introductionStore';

/** Whether this phone has yet to show the active role's introduction. */
export function useIntroduction() {
  const { role } = useAuth().user;
  const queryClient = useQueryClient();
  const queryKey = ['introductionSeen', role];
  const { data: isSeen } = useQuery({
    queryKey,
    queryFn: () => readIsIntroductionSeen(role),
    networkMode: 'always',
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
  const { mutate: markSeen } = useMutation({
    mutationFn: () => storeIntroductionSeen(role),
    onMutate: () => queryClient.setQueryData(queryKey, true),
    networkMode: 'always',
  });

  return { isUnseen: isSeen === false, markSeen };
}
