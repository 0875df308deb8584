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
  const unmeasured = useRef(false);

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

  // A row can be reached only once it is measured, so the list is walked down to it.
  const onScrollToIndexFailed = ({
    highestMeasuredFrameIndex,
  }: {
    highestMeasuredFrameIndex: number;
  }) => {
    list.current?.scrollToIndex({
      index: highestMeasuredFrameIndex,
      animated: false,
    });
    unmeasured.current = true;
  };

  const targetIndex = target ? shown.findIndex(({id}) => id === target.id) : -1;
  useEffect(() => {
    if (!target) {
      return;
    }
    const step = setInterval(() => {
      unmeasured.current = false;
      if (targetIndex > 0) {
        list.current?.scrollToIndex({
          index: targetIndex,
          viewOffset: paddingTop,
          animated: false,
        });
      }
      if (!unmeasured.current) {
        setTarget(null);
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
      onScrollToIndexFailed,
      scrollEventThrottle: 16,
    },
  };
};
