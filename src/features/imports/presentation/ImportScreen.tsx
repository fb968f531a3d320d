import {showErrorToast} from '@/hooks/useAction';
import type {ScreenProps} from '@/navigation/routes';
import type {Evidence} from '@aotoji/books/records/evidence';
import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {discardUnusedFile} from '../data/statementFile';
import {findStepEvidence, type ImportStep} from '../domain/importSteps';
import {MappingStep} from './mapping/MappingStep';
import {PickStep} from './PickStep';
import {PreviewStep} from './preview/PreviewStep';
import {ReceiptStep} from './ReceiptStep';
import {ResultStep} from './ResultStep';
import {useFileContext} from './useFileContext';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Removes the file's local copy when its steps are left without importing it. */
function useFileCleanup(evidence: Evidence | undefined) {
  const context = useFileContext();
  const discardFile = useEffectEvent((file: Evidence) => discardUnusedFile(context, file));
  useEffect(() => {
    if (evidence) return () => void discardFile(evidence).catch(showErrorToast);
  }, [evidence]);
}

export function ImportScreen({navigation}: ScreenProps<'Import'>) {
  // A table is too large for route params, so the steps form a stack inside one screen.
  const [steps, setSteps] = useState<ImportStep[]>([]);
  const step = steps.at(-1) ?? {name: 'pick'};
  const pushStep = (nextStep: ImportStep) => setSteps([...steps, nextStep]);
  useFileCleanup(findStepEvidence(step));

  usePreventRemove(steps.length > 0, ({data}) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) setSteps(steps.slice(0, -1));
    else navigation.dispatch(data.action);
  });

  switch (step.name) {
    case 'pick':
      return <PickStep onOpen={pushStep} />;
    case 'receipt':
      return <ReceiptStep evidence={step.evidence} />;
    case 'mapping':
      return (
        <MappingStep
          file={step.file}
          onContinue={file =>
            setSteps([
              {name: 'mapping', file},
              {name: 'preview', file},
            ])
          }
        />
      );
    case 'preview':
      return (
        <PreviewStep
          file={step.file}
          onEditMapping={accountId => pushStep({name: 'mapping', file: {...step.file, accountId}})}
          onSaved={outcome => setSteps([{name: 'result', outcome}])}
        />
      );
    case 'result':
      return <ResultStep outcome={step.outcome} />;
  }
}
