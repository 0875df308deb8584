import {useFormik} from 'formik';
import {object} from 'yup';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useHome} from '../../hooks/useHome';
import {useChangeRewardMutation} from '../../services/duos.api';
import {errorMessage} from '../../services/errors';
import {textSchema} from '../../utils/formSchemas';

const rewardSchema = object({text: textSchema('reward')});

export const useReward = () => {
  const {home, pro} = useHome();
  const [changeReward, {isSuccess}] = useChangeRewardMutation();
  const form = useFormik({
    initialValues: {text: home?.duo?.rewardText ?? ''},
    validationSchema: rewardSchema,
    onSubmit: ({text}, {setFieldError}) =>
      changeReward(text)
        .unwrap()
        .catch(error => setFieldError('text', errorMessage(error))),
  });
  return {pro, form, discardQuestion: useEditorExit(form.dirty, isSuccess)};
};
