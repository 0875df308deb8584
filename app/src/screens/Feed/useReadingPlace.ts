import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import type {
  FlatList,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';
import {useScreenPadding} from '../../components';
import type {FeedRow} from '../../services/feed/feedRows';
import {radius} from '../../utils/sizes';

/** Scrolled no further than this, the reader is at the top and sees new rows as they come. */
const TOP_ZONE = radius.header;
/** Long enough for the list to draw and measure its next batch of rows. */
const MEASURE_MS = 100;

/** Leaves out the rows that are new since `seen` and lie above its last. Those below it are older pages. */
const withoutArrivals = (
  rows: readonly FeedRow[],
  seen: ReadonlySet<string>,
) => {
  const last = rows.map(({id}) => seen.has(id)).lastIndexOf(true);
  return rows.filter(({id}, index) => index > last || seen.has(id));
};

/**
 * Holds back rows that arrive above a reader further down, until they return to the top.
 * A virtualised list only estimates the rows that it has not drawn, so adding one there would move the page.
 */
export const useReadingPlace = (rows: readonly FeedRow[]) => {
  const list = useRef<FlatList<FeedRow>>(null);
  const {paddingTop} = useScreenPadding();
  const [seen, setSeen] = useState<ReadonlySet<string> | null>(null);
  const [target, setTarget] = useState<{id: string} | null>(null);
  const shown = useMemo(
    () => (seen ? withoutArrivals(rows, seen) : rows),
    [rows, seen],
  );

  const onScroll = ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => {
    if (nativeEvent.contentOffset.y <= TOP_ZONE) {
      setSeen(null);
    } else if (!seen) {
      setSeen(new Set(rows.map(({id}) => id)));
    }
  };

  const showNewest = useCallback(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
    setSeen(null);
  }, []);

  const showRow = useCallback(
    (id: string) => {
      showNewest();
      setTarget({id});
    },
    [showNewest],
  );

  const targetIndex = target ? shown.findIndex(({id}) => id === target.id) : -1;
  useEffect(() => {
    if (!target) {
      return;
    }
    // The rows around it are measured only once they are drawn, so the jump is repeated until they stay put.
    let aimedAt: number | undefined;
    const step = setInterval(() => {
      const {data, getItemLayout} = list.current?.props ?? {};
      const offset =
        targetIndex > 0 ? getItemLayout?.(data, targetIndex).offset : undefined;
      if (offset === undefined || offset === aimedAt) {
        setTarget(null);
      } else {
        aimedAt = offset;
        list.current?.scrollToOffset({
          offset: offset - paddingTop,
          animated: false,
        });
      }
    }, MEASURE_MS);
    return () => clearInterval(step);
  }, [target, targetIndex, paddingTop]);

  return {
    list,
    atTop: !seen,
    heldCount: rows.length - shown.length,
    showNewest,
    showRow,
    listProps: {
      ref: list,
      rows: shown,
      onScroll,
      scrollEventThrottle: 16,
    },
  };
};
