/** Ends a subscription, timer or registration. Safe to call more than once. */
export type Unsubscribe = () => void;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}
