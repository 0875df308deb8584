import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {NavigationAction} from '@react-navigation/native';
import {useState} from 'react';

/** Holds back leaving a screen, by button or swipe, while it has unsaved input. Gives a ConfirmModal's props. */
export const useDiscardQuestion = (unsaved: boolean) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({data}) => setLeaving(data.action));
  return {
    visible: leaving !== null,
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
    onCancel: () => setLeaving(null),
    onConfirm: () => {
      setLeaving(null);
      if (leaving) {
        navigation.dispatch(leaving);
      }
    },
  };
};
