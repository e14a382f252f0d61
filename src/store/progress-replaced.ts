import { createAction } from '@reduxjs/toolkit';

/** Stored progress was reset or restored, so every slice drops what it holds of it. */
export const progressReplaced = createAction('progress/replaced');
