/** Removes the listener that a `subscribe…` method added. */
export type Unsubscribe = () => void;
