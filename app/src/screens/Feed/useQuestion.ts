import {useCallback, useState} from 'react';
import {errorMessage} from '../../services/errors';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  act: () => unknown;
}

/** Asks before something that cannot be undone, in one modal for all the rows. */
export const useQuestion = () => {
  // Kept after the answer, so that the words stay while the modal fades.
  const [question, setQuestion] = useState<Question | null>(null);
  const [stage, setStage] = useState<'closed' | 'open' | 'acting'>('closed');
  const [error, setError] = useState<string | null>(null);

  const ask = useCallback((next: Question) => {
    setQuestion(next);
    setError(null);
    setStage('open');
  }, []);

  const confirm = async () => {
    if (stage !== 'open') {
      return;
    }
    setStage('acting');
    try {
      await question?.act();
      setStage('closed');
    } catch (failure) {
      setError(errorMessage(failure));
      setStage('open');
    }
  };

  return {
    ask,
    modal: {
      visible: stage !== 'closed',
      busy: stage === 'acting',
      title: question?.title ?? '',
      message: question?.message ?? '',
      confirmLabel: question?.confirmLabel ?? '',
      destructive: true,
      error,
      onConfirm: confirm,
      onCancel: () => setStage('closed'),
    },
  };
};
