import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDiscardQuestion} from './useDiscardQuestion';

/** Closes an editor once it has saved, and until then asks before its changes are lost. Gives a ConfirmModal's props. */
export const useEditorExit = (dirty: boolean, saved: boolean) => {
  const navigation = useNavigation();
  const question = useDiscardQuestion(dirty && !saved);
  useEffect(() => {
    if (saved) {
      navigation.goBack();
    }
  }, [saved, navigation]);
  return question;
};
