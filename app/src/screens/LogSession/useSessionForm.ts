import type {SessionWhen} from '@workout-partner/domain';
import {useFormik} from 'formik';
import {useRef, useState} from 'react';
import {object} from 'yup';
import {useClock} from '../../hooks/useClock';
import {useHome} from '../../hooks/useHome';
import {useNow} from '../../hooks/useNow';
import {useOutbox} from '../../hooks/useOutbox';
import {useAppSelector} from '../../hooks/useStore';
import type {Shot} from '../../services/camera/captureSequence';
import type {PreparedPhoto} from '../../services/camera/preparePhoto';
import {usePreparedPhoto} from '../../services/camera/usePreparedPhoto';
import {phoneZone} from '../../services/device/phoneZone';
import {errorMessage} from '../../services/errors';
import {textSchema} from '../../utils/formSchemas';
import {dayNote} from './dayNote';
import {sportsInOrder} from './sports';

const SCHEMA = object({caption: textSchema('caption')});

/** The session's details and Submit. With no shot it gives the member's word of honour. */
export const useSessionForm = (shot: Shot | null) => {
  const {home, me} = useHome();
  const {items, logSession} = useOutbox();
  const [clock, now] = [useClock(), useNow()];
  const handOverPhoto = usePreparedPhoto(shot);
  const recentSports = useAppSelector(state => state.preferences.recentSports);
  const [sports, setSports] = useState(() => sportsInOrder(recentSports));
  const [zone] = useState(phoneZone);
  const [openedAt] = useState(now);
  const [sent, setSent] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  // State comes too late for two taps in one frame.
  const claimed = useRef(false);

  const form = useFormik({
    initialValues: {
      sport: sports[0]!,
      when: 'today' as SessionWhen,
      caption: '',
    },
    validationSchema: SCHEMA,
    onSubmit: async values => {
      if (claimed.current) {
        return;
      }
      claimed.current = true;
      setFailure(null);
      const log = (photo: PreparedPhoto | null) =>
        logSession({...values, photo, loggedAt: shot?.takenAt ?? clock()});
      try {
        await (shot ? handOverPhoto(log) : log(null));
        setSent(true);
      } catch (error) {
        claimed.current = false;
        setFailure(errorMessage(error));
      }
    },
  });

  const submitting = form.isSubmitting || sent;
  const duo = home?.duo;
  const queuedDays = items.flatMap(item =>
    item.type === 'session' && item.photo && !item.refusal ? [item.day] : [],
  );
  const note = duo?.activatedAt
    ? dayNote({
        duo: {timezone: duo.timezone, activatedAt: duo.activatedAt},
        openedAt,
        loggedAt: shot?.takenAt ?? now,
        now: Math.max(now, shot?.takenAt ?? now),
        when: form.values.when,
        phoneZone: zone,
        // Once submitted, the session would find itself among them.
        countedDays: submitting ? [] : [...(me?.days ?? []), ...queuedDays],
      })
    : null;

  const setSport = (sport: string) => form.setFieldValue('sport', sport);
  return {
    ...form.values,
    sports,
    note,
    failure,
    submitting,
    sent,
    captionError: form.errors.caption,
    setSport,
    promoteSport: (sport: string) => {
      setSports([...new Set([sport, ...sports])]);
      void setSport(sport);
    },
    setWhen: (when: SessionWhen) => form.setFieldValue('when', when),
    setCaption: (caption: string) => form.setFieldValue('caption', caption),
    submit: form.submitForm,
  };
};

export type SessionForm = ReturnType<typeof useSessionForm>;
