import { create } from 'zustand';

/** Fields are locked meanwhile: an edit would be lost when the save ends and the form closes. */
export const useSavingForm = create(() => false);
