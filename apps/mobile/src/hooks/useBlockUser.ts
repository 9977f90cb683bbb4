import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../components/PromptProvider';
import { blocksApi } from '../store/endpoints/blocks';
import { useAppDispatch } from '../store/hooks';
import { useRequireSignIn } from './useRequireSignIn';
import { useToast } from './useToast';

interface UserTarget {
  userId: string;
  name: string;
  /** Set when the user is blocked as the owner of this place. */
  placeId?: string;
}

/** The other participant of a thread. */
interface ThreadTarget {
  threadId: string;
  name: string;
}

type BlockTarget = UserTarget | ThreadTarget;

const { blockThread, blockUser, unblockThread, unblockUser } = blocksApi.endpoints;

/** Returns a function that asks for sign-in and confirmation, then blocks a user. */
export function useBlockUser(): (target: BlockTarget) => void {
  const { t } = useTranslation('messaging');
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const { confirm } = usePrompts();
  const { showSuccess, showError } = useToast();

  return useCallback(
    target => {
      const { name } = target;
      function sendRequest() {
        const request =
          'threadId' in target
            ? dispatch(blockThread.initiate(target))
            : dispatch(blockUser.initiate(target));
        request.unwrap().then(() => showSuccess(t('block.done', { name })), showError);
      }
      requireSignIn(() =>
        confirm({
          title: t('block.title', { name }),
          message: t('block.message'),
          confirmLabel: t('block.confirm'),
          isDestructive: true,
          onConfirm: sendRequest,
        }),
      );
    },
    [confirm, dispatch, requireSignIn, showError, showSuccess, t],
  );
}

/** Returns the props of the Button that unblocks target. */
export function useUnblockButton(target: BlockTarget) {
  const { t } = useTranslation('messaging');
  const dispatch = useAppDispatch();
  const { showSuccess, showError } = useToast();
  const [isBusy, setIsBusy] = useState(false);

  function sendRequest() {
    setIsBusy(true);
    const request =
      'threadId' in target
        ? dispatch(unblockThread.initiate(target))
        : dispatch(unblockUser.initiate(target));
    void request
      .unwrap()
      .then(() => showSuccess(t('unblock.done', { name: target.name })), showError)
      .finally(() => setIsBusy(false));
  }

  return { label: t('unblock.action'), isBusy, onPress: sendRequest };
}
