import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Dependencies } from './dependencies';
import { writesSettled } from './toast-slice';
import { countStoredProgress } from '../db/backup';
import { listEarnedBadges } from '../db/badges';
import { getSectionGuide } from '../db/content';
import { getDailyCard, resolveDailyPicks, saveDailyPicks } from '../db/daily';
import type { Database } from '../db/database';
import { listScheduledCards } from '../db/flashcards';
import {
  getCoachingOverview,
  getHomeOverview,
  getProgressOverview,
  getStreak,
} from '../db/overviews';
import { listDifficultyProgress, listSectionProgress } from '../db/progress';
import { getReviewOverview } from '../db/review';
import { searchContent } from '../db/search';
import { getBestChallengePoints, listPastSessions } from '../db/sessions';
import type { LocalDate } from '../domain/calendar';
import type { DailySlot } from '../domain/daily';

const USER_DATA_TAG = 'UserData';

/** Defines an endpoint over a `db/` function. It reads after the queued writes have run. */
function defineQuery<Result, Argument>(
  read: (database: Database, argument: Argument) => Promise<Result>,
) {
  return {
    providesTags: [USER_DATA_TAG] as const,
    queryFn: async (argument: Argument, { extra }: { extra: unknown }) => {
      const { database, writeQueue } = extra as Dependencies;
      await writeQueue.waitUntilIdle();
      return read(database, argument).then(
        (data) => ({ data }),
        (error: unknown) => ({ error: String(error) }),
      );
    },
  };
}

function definePlainQuery<Result>(read: (database: Database) => Promise<Result>) {
  return defineQuery<Result, void>(read);
}

export const api = createApi({
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: [USER_DATA_TAG],
  endpoints: (build) => ({
    getHomeOverview: build.query(defineQuery(getHomeOverview)),
    getProgressOverview: build.query(defineQuery(getProgressOverview)),
    getCoachingOverview: build.query(defineQuery(getCoachingOverview)),
    getStreak: build.query(defineQuery(getStreak)),
    getSectionGuide: build.query({ ...defineQuery(getSectionGuide), providesTags: [] }),
    getBestChallengePoints: build.query(defineQuery(getBestChallengePoints)),
    listSectionProgress: build.query(definePlainQuery(listSectionProgress)),
    listDifficultyProgress: build.query(defineQuery(listDifficultyProgress)),
    listPastSessions: build.query(defineQuery(listPastSessions)),
    listEarnedBadges: build.query(definePlainQuery(listEarnedBadges)),
    listScheduledCards: build.query(definePlainQuery(listScheduledCards)),
    getReviewOverview: build.query(defineQuery(getReviewOverview)),
    countStoredProgress: build.query(definePlainQuery(countStoredProgress)),
    searchContent: build.query(defineQuery(searchContent)),
    listDailyCards: build.query({
      providesTags: [USER_DATA_TAG],
      // A pick is stored when it is first shown.
      queryFn: (request: { date: LocalDate; slots: DailySlot[] }, queryApi) =>
        defineQuery(async (database) => {
          const { picks, newPicks } = await resolveDailyPicks(
            database,
            request.date,
            request.slots,
          );
          if (newPicks.length > 0) {
            const { writeQueue } = queryApi.extra as Dependencies;
            const isSaved = await writeQueue.add(() => saveDailyPicks(database, newPicks));
            queryApi.dispatch(writesSettled({ isSaved }));
          }
          return Promise.all(picks.map((pick) => getDailyCard(database, pick)));
        }).queryFn(undefined, queryApi),
    }),
  }),
});

export function invalidateUserData() {
  return api.util.invalidateTags([USER_DATA_TAG]);
}

export const {
  useCountStoredProgressQuery,
  useGetBestChallengePointsQuery,
  useGetCoachingOverviewQuery,
  useGetHomeOverviewQuery,
  useGetProgressOverviewQuery,
  useGetSectionGuideQuery,
  useGetStreakQuery,
  useListDailyCardsQuery,
  useListDifficultyProgressQuery,
  useListEarnedBadgesQuery,
  useListPastSessionsQuery,
  useGetReviewOverviewQuery,
  useListScheduledCardsQuery,
  useListSectionProgressQuery,
  useSearchContentQuery,
} = api;
