import { without } from 'es-toolkit';
import {
  type ComponentType,
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useCallback,
  useState,
} from 'react';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

interface OverlayState {
  confirmation: PendingConfirmation | null;
  Footer: ComponentType | null;
  /** The app's root and each open sheet, from back to front. */
  layerIds: string[];
}

type SetOverlayState = (update: (state: OverlayState) => OverlayState) => void;

const INITIAL_STATE: OverlayState = { confirmation: null, Footer: null, layerIds: [] };

// Two contexts, so that a screen which only opens overlays does not render when they change.
const StateContext = createContext(INITIAL_STATE);
const SetStateContext = createContext<SetOverlayState>(() => {
  throw new Error('Overlays require an OverlayProvider ancestor.');
});

export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [state, setState] = useState(INITIAL_STATE);
  return (
    <SetStateContext value={setState}>
      <StateContext value={state}>{children}</StateContext>
    </SetStateContext>
  );
}

export function useOverlayState(): OverlayState {
  return useContext(StateContext);
}

/** Returns a function that shows a dialog and resolves with whether the coach confirmed it. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const setState = useContext(SetStateContext);
  return useCallback(
    (confirmation) =>
      new Promise((resolvePromise) => {
        function resolve(isConfirmed: boolean): void {
          setState((state) => ({ ...state, confirmation: null }));
          resolvePromise(isConfirmed);
        }
        setState((state) => ({ ...state, confirmation: { ...confirmation, resolve } }));
      }),
    [setState],
  );
}

/** Shows `Footer` below every sheet and dialog, so that none of them covers Stop. */
export function useOverlayFooter(Footer: ComponentType | null): void {
  const setState = useContext(SetStateContext);
  useEffect(() => {
    if (!Footer) return undefined;
    setState((state) => ({ ...state, Footer }));
    return () => setState((state) => ({ ...state, Footer: null }));
  }, [Footer, setState]);
}

/** Registers the caller as a layer and returns whether it is in front of all others. */
export function useIsFrontLayer(): boolean {
  const layerId = useId();
  const setState = useContext(SetStateContext);
  useEffect(() => {
    setState((state) => ({ ...state, layerIds: [...state.layerIds, layerId] }));
    return () => setState((state) => ({ ...state, layerIds: without(state.layerIds, layerId) }));
  }, [layerId, setState]);
  return useOverlayState().layerIds.at(-1) === layerId;
}
