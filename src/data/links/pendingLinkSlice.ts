import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {extractShareCode} from '@/domain/share/shareLink';

/** The share code of a received link until it is shown, which onboarding can delay past a restart. */
export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState: null as string | null,
  reducers: {
    linkReceived: (_, {payload}: PayloadAction<string>) =>
      extractShareCode(payload),
    linkHandled: () => null,
  },
});

export const {linkReceived, linkHandled} = pendingLinkSlice.actions;
