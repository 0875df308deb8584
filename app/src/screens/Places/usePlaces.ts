import type {Place} from '@workout-partner/domain';
import {useState} from 'react';
import {useConnection} from '../../hooks/useConnection';
import {useAppSelector} from '../../hooks/useStore';
import {errorMessage} from '../../services/errors';
import {
  useDeletePlaceMutation,
  usePlacesQuery,
} from '../../services/places.api';

export const usePlaces = () => {
  const places = useAppSelector(state => state.places);
  const {error, refetch} = usePlacesQuery();
  const [deletePlace, deletion] = useDeletePlaceMutation();
  // The place outlasts the question, whose title is still drawn while it fades.
  const [chosen, setChosen] = useState<Place | null>(null);
  const [asking, setAsking] = useState(false);

  return {
    ...useConnection(),
    places,
    error: error && errorMessage(error),
    refresh: refetch,
    askToDelete(place: Place) {
      deletion.reset();
      setChosen(place);
      setAsking(true);
    },
    deleteQuestion: {
      visible: asking,
      title: `Delete ${chosen?.label}?`,
      message: 'You will no longer be reminded there.',
      confirmLabel: 'Delete',
      destructive: true,
      busy: deletion.isLoading,
      error: deletion.error && errorMessage(deletion.error),
      onCancel: () => setAsking(false),
      async onConfirm() {
        if (chosen && !(await deletePlace(chosen.id)).error) {
          setAsking(false);
        }
      },
    },
  };
};
