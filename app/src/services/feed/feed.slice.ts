import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {FeedChanges, FeedItem, FeedPage} from '@workout-partner/domain';
import {homeLoaded} from '../home/home.slice';

const REMEMBERED_DELETIONS = 200;
const PERSISTED_ITEMS = 90;

export interface FeedState {
  duoId: string | null;
  /** Newest first. Those below `floor` are hidden, and kept to outrank an older page that is on its way. */
  items: FeedItem[];
  /** The feed is whole from this position up. */
  floor: number;
  /** The history limit under which the pages were loaded; null before the first. */
  reach: string | null;
  cursor: string | null;
  /** Every change up to this version is in: an event at or below it is old news. */
  version: number;
  older: string | null;
  olderNeedsPro: boolean;
  removed: string[];
  readPosition: number;
}

const initialState: FeedState = {
  duoId: null,
  items: [],
  floor: 0,
  reach: null,
  cursor: null,
  version: 0,
  older: null,
  olderNeedsPro: false,
  removed: [],
  readPosition: 0,
};

/** The higher version of each item wins, and an item that has not changed keeps its identity. */
const withItems = (feed: FeedState, incoming: FeedItem[]): FeedState => {
  const byId = new Map(feed.items.map(item => [item.id, item]));
  const news = incoming.filter(
    item =>
      item.duoId === feed.duoId &&
      !feed.removed.includes(item.id) &&
      item.version > (byId.get(item.id)?.version ?? 0),
  );
  if (news.length === 0) {
    return feed;
  }
  news.forEach(item => byId.set(item.id, item));
  return {
    ...feed,
    items: [...byId.values()].sort((a, b) => b.position - a.position),
  };
};

const without = (feed: FeedState, ids: string[]): FeedState => {
  const news = ids.filter(id => !feed.removed.includes(id));
  return news.length === 0
    ? feed
    : {
        ...feed,
        items: feed.items.filter(item => !news.includes(item.id)),
        removed: [...feed.removed, ...news].slice(-REMEMBERED_DELETIONS),
      };
};

const withPage = (
  feed: FeedState,
  {items, older, olderNeedsPro}: FeedPage,
): FeedState => ({
  ...withItems(feed, items),
  floor:
    older === null && !olderNeedsPro
      ? 0
      : (items[items.length - 1]?.position ?? feed.floor),
  older,
  olderNeedsPro,
});

// Plain objects rather than drafts: a draft of a long feed makes a proxy of every item that it reads.
const plain = (draft: FeedState): FeedState => original(draft) ?? draft;

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    firstPageLoaded(
      draft,
      {
        payload,
      }: PayloadAction<{
        page: FeedPage;
        reach: string;
        newestWhenAsked: number;
      }>,
    ) {
      const feed = plain(draft);
      const {page, reach, newestWhenAsked} = payload;
      const arrivedMeanwhile = feed.items.filter(
        item => item.version > Math.max(page.version, newestWhenAsked),
      );
      return {
        ...withPage({...feed, items: arrivedMeanwhile, floor: 0}, page),
        reach,
        cursor: page.cursor,
        version: page.version,
        readPosition: Math.min(feed.readPosition, page.version),
      };
    },

    olderPageLoaded: (draft, {payload}: PayloadAction<FeedPage>) =>
      withPage(plain(draft), payload),

    changesLoaded: (draft, {payload}: PayloadAction<FeedChanges>) => ({
      ...withItems(without(plain(draft), payload.removed), payload.items),
      cursor: payload.cursor,
      version: payload.version,
    }),

    itemArrived: (draft, {payload: item}: PayloadAction<FeedItem>) =>
      item.version <= draft.version
        ? undefined
        : withItems(plain(draft), [item]),

    itemRemoved: (draft, {payload: id}: PayloadAction<string>) =>
      without(plain(draft), [id]),

    feedRead(draft) {
      draft.readPosition = Math.max(
        draft.readPosition,
        draft.items[0]?.position ?? 0,
      );
    },
  },

  extraReducers: builder =>
    builder.addCase(homeLoaded, (draft, {payload: {home}}) => {
      const duoId = home.duo?.status === 'active' ? home.duo.id : null;
      return duoId === draft.duoId ? undefined : {...initialState, duoId};
    }),
});

export const {
  firstPageLoaded,
  olderPageLoaded,
  changesLoaded,
  itemArrived,
  itemRemoved,
  feedRead,
} = feedSlice.actions;

/** What is kept for the next launch. A feed that was cut has no way to its older pages, so it loads afresh. */
export const boundedFeed = (feed: FeedState): FeedState =>
  feed.items.length <= PERSISTED_ITEMS
    ? feed
    : {
        ...feed,
        items: feed.items.slice(0, PERSISTED_ITEMS),
        cursor: null,
        older: null,
        olderNeedsPro: false,
      };
