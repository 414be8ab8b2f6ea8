import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Message {
  text: string;
  /** `saved` confirms a record, and offers Check in until the day is checked in. */
  kind: 'info' | 'saved' | 'error';
}

/** The brief message that floats above every screen. A new one replaces the last. */
export const messageSlice = createSlice({
  name: 'message',
  initialState: { current: null as Message | null },
  reducers: {
    showMessage(state, { payload }: PayloadAction<Message>) {
      state.current = payload;
    },
    dismissMessage(state) {
      state.current = null;
    },
  },
  selectors: { selectMessage: (state) => state.current },
});

export const { showMessage, dismissMessage } = messageSlice.actions;
export const { selectMessage } = messageSlice.selectors;
