/** The sheet or dialog that is open above Live Session. */
export type Overlay = 'exit' | 'protocol' | 'queue' | 'targets' | 'setMenu' | 'moveSet';

export type OpenOverlay = (overlay: Overlay) => void;
