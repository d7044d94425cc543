import { useState } from 'react';
import { createStore, useStore } from 'zustand';

const RECORDING = { url: 'file:///cache/recording.m4a', durationMillis: 5000 };

function createRecorder() {
  const status = createStore(() => ({
    canRecord: false,
    isRecording: false,
    durationMillis: 0,
    url: null as string | null,
  }));
  return {
    status,
    getStatus: status.getState,
    prepareToRecordAsync: async () => status.setState({ canRecord: true }),
    record: () => status.setState({ isRecording: true, ...RECORDING }),
    stop: async () => status.setState({ canRecord: false, isRecording: false, durationMillis: 0 }),
    get isRecording() {
      return status.getState().isRecording;
    },
    get uri() {
      return status.getState().url;
    },
  };
}

export function useAudioRecorder() {
  return useState(createRecorder)[0];
}

export function useAudioRecorderState(recorder: ReturnType<typeof createRecorder>) {
  return useStore(recorder.status);
}

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };

export const requestRecordingPermissionsAsync = jest.fn(async () => ({
  status: 'granted',
  granted: true,
  canAskAgain: true,
}));
