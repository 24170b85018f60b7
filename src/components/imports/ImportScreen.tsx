import type { ReactElement } from 'react';

import { useImportFile } from '@/hooks/imports/useImportFile';

import { getProblemCause } from './describeImport';
import { FileStep } from './file/FileStep';
import { findNotationQuestion, NotationQuestion } from './file/NotationQuestion';
import { ReviewStep } from './review/ReviewStep';

export function ImportScreen(): ReactElement {
  const fileState = useImportFile();
  const question = findNotationQuestion(fileState.error);

  if (fileState.content) return <ReviewStep content={fileState.content} onChooseFile={fileState.chooseFile} />;
  if (question)
    return (
      <NotationQuestion question={question} cause={getProblemCause(fileState.error)} onAnswer={fileState.rereadFile} />
    );
  return <FileStep {...fileState} />;
}
