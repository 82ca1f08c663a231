import { useState } from 'react';
import { Form } from 'react-final-form';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { GuideBar } from '../../components/GuideBar';
import { useAppDispatch } from '../../hooks/store';
import { validateDraft } from '../../rules/diaryDrafts';
import { getInitialValues, saveEntry } from '../../store/diary/thunks';
import type { DiaryDraft } from '../../types/diary';
import type { ScreenProps } from '../../types/navigation';
import { DeleteControl } from './sections/DeleteControl';
import { DraftStatus } from './sections/DraftStatus';
import { FormActions } from './sections/FormActions';
import { FormSteps } from './sections/FormSteps';

export function DiaryEntryScreen({ navigation, route }: ScreenProps<'DiaryEntry'>) {
  const dispatch = useAppDispatch();
  const [initialValues] = useState(() => dispatch(getInitialValues(route.params?.entryId)));
  const [isNew] = useState(route.params?.entryId === undefined);
  const entryId = initialValues.id;

  function saveAndClose(draft: DiaryDraft) {
    // The second half of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) {
      dispatch(saveEntry(draft));
      navigation.goBack();
    }
  }

  // The form subscribes to nothing, so that a keystroke re-renders only its own field.
  return (
    <Form
      subscription={{}}
      initialValues={initialValues}
      validate={validateDraft}
      onSubmit={saveAndClose}
    >
      {() => (
        <Screen
          header={
            <>
              <ScreenHeader title={isNew ? 'New entry' : 'Your entry'}>
                {!isNew && <DeleteControl entryId={entryId} />}
              </ScreenHeader>
              <GuideBar techniqueId="thought-diary" />
            </>
          }
          footer={<FormActions entryId={entryId} isNew={isNew} />}
        >
          <DraftStatus entryId={entryId} />
          <FormSteps />
        </Screen>
      )}
    </Form>
  );
}
