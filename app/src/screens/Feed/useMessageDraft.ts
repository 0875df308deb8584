import {textProblem} from '@workout-partner/domain';
import {useRef, useState} from 'react';
import {useOutboxActions} from '../../hooks/useOutbox';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {errorMessage} from '../../services/errors';
import {preferencesChanged} from '../../services/preferences.slice';

/** The draft outlives the app, and is cleared only once the outbox holds it. */
export const useMessageDraft = () => {
  const dispatch = useAppDispatch();
  const {sendMessage} = useOutboxActions();
  const text = useAppSelector(state => state.preferences.messageDraft);
  const [failure, setFailure] = useState<string | null>(null);
  const sending = useRef(false);
  const problem = textProblem('message', text);

  const change = (messageDraft: string) => {
    setFailure(null);
    dispatch(preferencesChanged({messageDraft}));
  };

  const send = async () => {
    if (sending.current) {
      return;
    }
    sending.current = true;
    try {
      await sendMessage(text);
      // Whatever was typed during the write starts the next message.
      dispatch((_, getState) =>
        change(getState().preferences.messageDraft.replace(text, '')),
      );
    } catch (error) {
      setFailure(errorMessage(error));
    }
    sending.current = false;
  };

  return {
    text,
    change,
    send,
    sendable: !problem,
    problem: failure ?? (text.trim() ? problem : null),
  };
};
