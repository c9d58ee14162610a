import type {Ref} from 'react';

export interface MapFrameHandle {
  post(message: string): void;
}

/** Shows the bundled map page and carries text messages to and from it. */
export interface MapFrameProps {
  ref: Ref<MapFrameHandle>;
  label: string;
  onMessage(message: string): void;
  onFailure(): void;
}
