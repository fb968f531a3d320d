import {useFileCleanup} from '@/features/evidence/presentation/useFileCleanup';
import type {ScreenProps} from '@/navigation/routes';
import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import type {ImportStep} from '../domain/importSteps';
import {MappingStep} from './mapping/MappingStep';
import {PickStep} from './PickStep';
import {PreviewStep} from './preview/PreviewStep';
import {ReceiptStep} from './ReceiptStep';
import {ResultStep} from './ResultStep';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function ImportScreen({navigation}: ScreenProps<'Import'>) {
  // A table is too large for route params, so the steps form a stack inside one screen.
  const [steps, setSteps] = useState<ImportStep[]>([]);
  const step = steps.at(-1) ?? {name: 'pick'};
  const pushStep = (nextStep: ImportStep) => setSteps([...steps, nextStep]);
  const registerFile = useFileCleanup();

  usePreventRemove(steps.length > 0, ({data}) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) setSteps(steps.slice(0, -1));
    else navigation.dispatch(data.action);
  });

  switch (step.name) {
    case 'pick':
      return <PickStep onOpen={pushStep} onFileStored={registerFile} />;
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
