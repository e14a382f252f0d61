import { bookmarkChanged } from './bookmarks-slice';
import type { AppThunk } from './store';
import { toastShown } from './toast-slice';
import { enqueueWrite } from './writes';
import { markBadgeSeen } from '../db/badges';
import { saveCardProgress } from '../db/flashcards';
import { saveBookmark, setMistakeResolved, type ReviewListKind } from '../db/review';
import type { BadgeId } from '../domain/badges';
import type { CardProgress } from '../domain/flashcards';

/** Stores the bookmark, or removes it if `createdAt` is null. */
export function setBookmark(questionId: string, createdAt: number | null): AppThunk {
  return (dispatch) => {
    dispatch(bookmarkChanged({ questionId, createdAt }));
    dispatch(
      enqueueWrite((database) => saveBookmark(database, questionId, createdAt), {
        invalidates: true,
      }),
    );
  };
}

export function toggleBookmark(questionId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const isBookmarked = questionId in getState().bookmarks;
    dispatch(setBookmark(questionId, isBookmarked ? null : services.clock.getNow().epochMs));
  };
}

export function resolveMistake(questionId: string, isResolved: boolean): AppThunk {
  return enqueueWrite((database) => setMistakeResolved(database, questionId, isResolved), {
    invalidates: true,
  });
}

/** Removes an entry from a review list, and shows the toast that can undo it. */
export function removeReviewEntry(kind: ReviewListKind, questionId: string): AppThunk {
  return (dispatch, getState) => {
    if (kind === 'mistakes') {
      dispatch(resolveMistake(questionId, true));
      dispatch(toastShown({ kind: 'mistake_removed', questionId }));
      return;
    }
    const createdAt = getState().bookmarks[questionId];
    if (createdAt === undefined) return;
    dispatch(setBookmark(questionId, null));
    dispatch(toastShown({ kind: 'bookmark_removed', questionId, createdAt }));
  };
}

/** The study screen invalidates the deck list once, when it closes. */
export function saveCard(cardId: string, progress: CardProgress): AppThunk {
  return enqueueWrite((database) => saveCardProgress(database, cardId, progress), {
    invalidates: false,
  });
}

export function dismissBadge(id: BadgeId): AppThunk {
  return enqueueWrite((database) => markBadgeSeen(database, id), { invalidates: true });
}
