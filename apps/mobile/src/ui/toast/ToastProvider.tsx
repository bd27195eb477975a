import { createContext, useContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { ToastView, type Toast } from './ToastView';

interface ToastControls {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  setClearance: (height: number) => void;
}

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

const ToastContext = createContext<ToastControls | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [clearance, setClearance] = useState(0);
  const controls = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null), setClearance }), []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        {toast && <ToastView toast={toast} clearance={clearance} onDismiss={controls.hideToast} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function useToastControls(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) {
    throw new Error('Toast hooks require a ToastProvider ancestor');
  }
  return controls;
}

/** Returns `showToast`. A toast replaces the previous one and outlives the screen that showed it. */
export function useToast(): (toast: Toast) => void {
  return useToastControls().showToast;
}

export function useHideToast(): () => void {
  return useToastControls().hideToast;
}

/** Returns the `onLayout` handler of a bottom bar that toasts stay above while `isEnabled`. */
export function useToastClearance({ isEnabled }: { isEnabled: boolean }): (event: LayoutChangeEvent) => void {
  const { setClearance } = useToastControls();
  const [barHeight, setBarHeight] = useState(0);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    setClearance(barHeight);
    return () => setClearance(0);
  }, [isEnabled, barHeight, setClearance]);

  return (event) => setBarHeight(event.nativeEvent.layout.height);
}

const styles = StyleSheet.create({ overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' } });
