import { create } from 'zustand';

/** While it is true, saving or leaving would drop the recording, and on iOS a clip would end it. */
export const useMicrophoneOn = create(() => false);
