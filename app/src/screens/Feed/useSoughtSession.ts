import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {useFeed} from '../../hooks/useFeed';
import type {ScreenProps} from '../../utils/routes';
import {showToast} from '../../utils/toast';

/** A push is recent: a session that is not within this many more pages has been deleted. */
const PAGES_SEARCHED = 3;

/** Shows the session that a push was about, fetching it first if this phone has not had it yet. */
export const useSoughtSession = (
  sessionId: string | undefined,
  {rows, refresh, loadOlder}: ReturnType<typeof useFeed>,
  offline: boolean,
  showRow: (id: string) => void,
) => {
  const navigation = useNavigation<ScreenProps<'Feed'>['navigation']>();
  const [searchedFor, setSearchedFor] = useState<string>();
  const found = rows.some(({id}) => id === sessionId);

  useEffect(() => {
    if (!sessionId || found || offline) {
      return;
    }
    let wanted = true;
    const search = async () => {
      await refresh();
      for (let page = 0; wanted && page < PAGES_SEARCHED; page++) {
        await loadOlder();
      }
      if (wanted) {
        setSearchedFor(sessionId);
      }
    };
    void search();
    return () => {
      wanted = false;
    };
  }, [sessionId, found, offline, refresh, loadOlder]);

  useEffect(() => {
    if (sessionId && (found || (searchedFor === sessionId && !offline))) {
      if (found) {
        showRow(sessionId);
      } else {
        showToast('That session is no longer in the feed');
      }
      setSearchedFor(undefined);
      navigation.setParams({sessionId: undefined});
    }
  }, [sessionId, found, searchedFor, offline, showRow, navigation]);
};
