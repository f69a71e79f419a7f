import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type NoticeKind = 'pro_lost' | 'save_failed' | 'playback_failed';

/** A new object for each notice, so that a repeated kind is shown again. */
type NoticeState = { kind: NoticeKind } | null;

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as NoticeState,
  reducers: {
    noticeRaised: (_, action: PayloadAction<NoticeKind>) => ({
      kind: action.payload,
    }),
  },
});

export const { noticeRaised } = noticeSlice.actions;
