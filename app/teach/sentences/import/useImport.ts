import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClass } from '@/contexts/classes';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { LIMITS } from '@/domain/limits';
import type { ImportPlan } from '@/domain/sentences/import/planImport';
import { readText } from '@/domain/sentences/import/readText';
import type { ImportRefusal, Reading } from '@/domain/sentences/import/types';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { type Task, useTask } from '@/hooks/useTask';
import { showToast } from '@/hooks/useToast';
import { pickDocument } from '@/services/pickers';
import { readSpreadsheet } from '@/services/spreadsheet';

import { importSentences, previewImport, type Progress } from './importSentences';

// Phones give CSV files all sorts of types, and a narrower picker would grey some of them out.
const ANY_FILE = ['*/*'];

type Preview = { reading: Reading; plan: ImportPlan };

type Import = {
  preview: Preview | null;
  refusal: ImportRefusal | null;
  /** How far saving has come, or had come when it failed. */
  progress: Progress | null;
  checkPasted: Task<string>;
  checkFile: Task<void>;
  save: Task<Reading>;
  startOver: () => void;
};

export function useImport(hasPasted: boolean): Import {
  const { t } = useTranslation();
  const { files } = useServices();
  const target = { session: useSession(), classId: useClass().id };
  const [preview, setPreview] = useState<Preview | null>(null);
  const [refusal, setRefusal] = useState<ImportRefusal | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  const saving = useRef<AbortController | null>(null);
  const leave = useLeaveGuard(
    hasPasted || progress !== null,
    progress ? t('sentenceImport.stop', { returnObjects: true }) : undefined,
  );

  // Left to run unseen, an import would add its rows a second time beside one that is started anew.
  useEffect(() => () => saving.current?.abort(), []);

  function show(reading: Reading, plan: ImportPlan | ImportRefusal): void {
    setPreview(plan.ok ? { reading, plan } : null);
    setRefusal(plan.ok ? null : plan);
    setProgress(null);
  }

  async function check(reading: Reading): Promise<void> {
    setRefusal(null);
    show(reading, await previewImport(reading, target));
  }

  const checkPasted = useTask((pasted: string) => check(readText(pasted)));

  const checkFile = useTask(async () => {
    const file = await pickDocument(ANY_FILE);
    if (!file) return;
    if (file.bytes > LIMITS.importBytes) setRefusal({ ok: false, problem: 'fileTooLarge' });
    else await check(await readSpreadsheet(await files.readBytes(file.uri)));
  });

  function finish(): void {
    showToast(t('sentenceImport.done'));
    leave();
  }

  const save = useTask(
    async (reading: Reading) => {
      saving.current = new AbortController();
      const { signal } = saving.current;
      const plan = await importSentences(reading, target, { signal, onProgress: setProgress });
      if (!plan.ok) show(reading, plan);
      return plan.ok;
    },
    { changes: ['sentences'], onDone: (imported) => imported && finish() },
  );

  function startOver(): void {
    setPreview(null);
    setProgress(null);
  }

  return { preview, refusal, progress, checkPasted, checkFile, save, startOver };
}
