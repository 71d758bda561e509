import { create } from "zustand";

import type { Action } from "./action";

export interface ToastOptions {
  message: string;
  /** Pressing it also hides the toast. */
  action?: Action;
  /** An `error` toast with an action stays until the user acts on it or dismisses it. */
  tone?: "success" | "error" | "neutral";
}

interface ToastState {
  toast: ToastOptions | null;
  /** The height of the focused screen's footer, which the toast stays above. */
  footerHeight: number;
  /** While a sheet is open, the toast moves to the top so that it covers none of its buttons. */
  openSheetCount: number;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  footerHeight: 0,
  openSheetCount: 0,
}));

/** Shows a toast in place of the current one. Callable outside React. */
export function showToast(toast: ToastOptions): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useToastStore.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
  return () => useToastStore.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
}
