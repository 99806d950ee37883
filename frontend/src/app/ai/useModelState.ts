import { useEffect } from 'react';
import { type Job, useJob } from '../../components/useJob';
import { useObservable } from '../../components/useObservable';
import { useServices } from '../../components/useServices';
import type { ModelState } from '../../logic/ai/modelDownload';

/** The model's state, and the job that first read it, whose failure the screen shows. */
export function useModelState(): [ModelState, Job] {
  const { modelDownload } = useServices();
  const job = useJob();
  const { run } = job;
  useEffect(() => void run(modelDownload.restore), [run, modelDownload]);
  return [useObservable(modelDownload.state), job];
}
