import {CommonActions, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ComponentRef, type ReactNode, useLayoutEffect, useRef, useState} from 'react';
import {Keyboard, type ScrollView} from 'react-native';
import {SAVE_ERROR} from '../format/errorText';
import {useServices} from '../hooks/useServices';
import {useSetToast} from '../hooks/useSetToast';
import {AlertBanner} from './Banner';
import {ListCard} from './Card';
import {HeaderButton} from './HeaderButton';
import {ActionRow} from './ListRow';
import {ScreenScrollView} from './ScreenScrollView';

const INVALID_FORM_ERROR = 'Check the marked fields, then save again';

interface FormSheetProps<Errors> {
  isDirty: boolean;
  /** A message for each invalid field. */
  errors: Partial<Errors>;
  /** Called only when `errors` is empty. The sheet closes when it resolves, and stays open when it rejects. */
  onSave: () => Promise<void>;
  /** A destructive row below the fields, which behaves like `onSave` without the validation. */
  removal?: {title: string; onRemove: () => Promise<void>};
  /** Receives `errors` only after the first Save, so that a field is not marked while it is first typed. */
  children: (visibleErrors: Partial<Errors>) => ReactNode;
}

export function FormSheet<Errors>({
  isDirty,
  errors,
  onSave,
  removal,
  children,
}: FormSheetProps<Errors>): ReactNode {
  const navigation = useNavigation();
  const {dialogs} = useServices();
  const setToast = useSetToast();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const statusRef = useRef<'editing' | 'writing' | 'written'>('editing');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const isValid = Object.keys(errors).length === 0;

  function revealBanner(): void {
    Keyboard.dismiss();
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }

  async function writeAndClose(write: () => Promise<void>): Promise<void> {
    if (statusRef.current !== 'editing') return;
    statusRef.current = 'writing';
    setHasWriteFailed(false);
    // An earlier Undo would overwrite this write.
    setToast(null);
    try {
      await write();
      statusRef.current = 'written';
      // A plain goBack would close the top sheet, which a link may have opened in the meantime.
      navigation.dispatch(state => ({...CommonActions.goBack(), target: state.key}));
    } catch (error) {
      console.warn('Write failed', error);
      statusRef.current = 'editing';
      setHasWriteFailed(true);
      revealBanner();
    }
  }

  function handleSave(): void {
    setHasSubmitted(true);
    if (isValid) void writeAndClose(onSave);
    else revealBanner();
  }

  function handleCancel(): void {
    if (statusRef.current === 'editing') navigation.goBack();
  }

  async function confirmClose(): Promise<boolean> {
    if (statusRef.current !== 'editing') return statusRef.current === 'written';
    return dialogs.confirmAction({
      title: 'Discard changes?',
      message: 'What you entered here won’t be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, ({data}) => {
    void confirmClose().then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => <HeaderButton label="Cancel" onPress={handleCancel} />,
      headerRight: () => <HeaderButton label="Save" isPrimary onPress={handleSave} />,
    });
  });

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    >
      {hasWriteFailed && <AlertBanner message={SAVE_ERROR} />}
      {hasSubmitted && !isValid && <AlertBanner message={INVALID_FORM_ERROR} />}
      {children(hasSubmitted ? errors : {})}
      {removal && (
        <ListCard>
          <ActionRow
            title={removal.title}
            isDestructive
            onPress={() => void writeAndClose(removal.onRemove)}
          />
        </ListCard>
      )}
    </ScreenScrollView>
  );
}
