import { createPersistedStore } from './createPersistedStore';

type SupportDraft = {
  text: string;
  bookingId: string | null;
  /** The end of `text` that the app added. Empty once the user edits the draft. */
  prefilledText: string;
};

export const useSupportDraftStore = createPersistedStore<SupportDraft>({
  name: 'supportDraft',
  version: 1,
  scope: 'account',
  initialState: { text: '', bookingId: null, prefilledText: '' },
});

function appendParagraph(text: string, paragraph: string): string {
  return [text, paragraph].filter(Boolean).join('\n\n');
}

/** Adds `initialText` after what the user wrote. An earlier prefill left as it was is dropped. */
export function prepareDraft(bookingId?: string, initialText = ''): void {
  useSupportDraftStore.setState((draft) => {
    const { text, prefilledText } = draft;
    const userText = prefilledText ? text.slice(0, -prefilledText.length).trimEnd() : text;
    const addedText = userText.includes(initialText) ? '' : initialText;
    return {
      text: appendParagraph(userText, addedText),
      bookingId: bookingId ?? (userText ? draft.bookingId : null),
      prefilledText: addedText,
    };
  });
}

export function setDraftText(text: string): void {
  useSupportDraftStore.setState({ text, prefilledText: '' });
}

export function appendDraftText(text: string): void {
  setDraftText(appendParagraph(useSupportDraftStore.getState().text, text));
}

export function setDraftBooking(bookingId: string | null): void {
  useSupportDraftStore.setState({ bookingId });
}
