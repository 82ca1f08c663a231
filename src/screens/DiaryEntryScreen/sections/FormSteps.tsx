import { memo } from 'react';
import { Deferred } from '../../../components/common/Deferred';
import { TextField } from '../../../components/common/TextField';
import { MAX_DIARY_TEXT_LENGTH } from '../../../rules/diaryDrafts';
import type { DiaryTextFieldName } from '../../../types/diary';
import { useDiaryField } from '../hooks/useDiaryField';
import { useDraftAutosave } from '../hooks/useDraftAutosave';
import { IntensityAfterField, IntensityField } from './IntensityField';
import { StepCard } from './StepCard';
import { ThinkingTrapsField } from './ThinkingTrapsField';

const WritingField = memo(function WritingFieldContent({ name }: { name: DiaryTextFieldName }) {
  const fieldProps = useDiaryField(name);
  return (
    <TextField
      multiline={name !== 'emotion'}
      characterLimit={MAX_DIARY_TEXT_LENGTH}
      {...fieldProps}
    />
  );
});

export function FormSteps() {
  useDraftAutosave();

  return (
    <>
      <StepCard stepNumber={1} title="The moment">
        <WritingField name="situation" />
        <WritingField name="thought" />
      </StepCard>
      <Deferred>
        <StepCard stepNumber={2} title="The feeling">
          <WritingField name="emotion" />
          <IntensityField name="intensityBefore" />
        </StepCard>
        <StepCard stepNumber={3} title="Thinking traps">
          <ThinkingTrapsField />
        </StepCard>
        <StepCard stepNumber={4} title="Both sides">
          <WritingField name="evidenceFor" />
          <WritingField name="evidenceAgainst" />
        </StepCard>
        <StepCard stepNumber={5} title="A fairer view">
          <WritingField name="balancedThought" />
          <IntensityAfterField />
        </StepCard>
      </Deferred>
    </>
  );
}
