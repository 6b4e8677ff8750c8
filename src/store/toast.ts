import { create } from 'zustand';

const TOAST_DURATION_MS = 3000;
const TOAST_WITH_ACTION_DURATION_MS = 7000;

type Toast = { message: string; action?: { label: string; onPress: () => void } };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let timeoutId: ReturnType<typeof setTimeout> | undefined;

export function showToast(toast: Toast): void {
  clearTimeout(timeoutId);
  const durationMs = toast.action ? TOAST_WITH_ACTION_DURATION_MS : TOAST_DURATION_MS;
  timeoutId = setTimeout(hideToast, durationMs);
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  clearTimeout(timeoutId);
  useToastStore.setState({ toast: null });
}
