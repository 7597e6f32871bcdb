// Actions that several slices handle.
import { createAction } from '@reduxjs/toolkit';

/** Payload: one response of GET /sync. */
export const storePulledPage = createAction('sync/storePulledPage');

/** Payload: the results of POST /sync, each with its `write` and a spare `newWriteId`. */
export const storePushResults = createAction('sync/storePushResults');
