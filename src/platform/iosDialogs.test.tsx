import {ActionSheetIOS, Alert} from 'react-native';
import {iosDialogs} from './iosDialogs';

const CONFIRMATION = {title: 'Title', message: 'Message', confirmLabel: 'Confirm'};
const CHOICE = {
  title: 'Goal',
  options: [
    {label: 'Running', value: 'running'},
    {label: 'Unassigned', value: null},
  ],
};

const showAlert = jest.spyOn(Alert, 'alert').mockReturnValue();
const showActionSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockReturnValue();

function getAlertButton(text: string) {
  const [, , buttons] = showAlert.mock.lastCall ?? [];
  return buttons?.find(button => button.text === text);
}

function pressActionSheetButton(label: string) {
  const [config, callback] = showActionSheet.mock.lastCall ?? [];
  if (config) callback?.(config.options.indexOf(label));
}

describe('confirmAction', () => {
  test('shows an alert with Cancel and the confirm button', () => {
    void iosDialogs.confirmAction(CONFIRMATION);

    expect(showAlert).toHaveBeenLastCalledWith('Title', 'Message', [
      expect.objectContaining({text: 'Cancel', style: 'cancel'}),
      expect.objectContaining({text: 'Confirm', style: 'default'}),
    ]);
  });

  test('gives the confirm button the destructive style when isDestructive is true', () => {
    void iosDialogs.confirmAction({...CONFIRMATION, isDestructive: true});

    expect(getAlertButton('Confirm')?.style).toBe('destructive');
  });

  test('uses cancelLabel for the cancel button', () => {
    void iosDialogs.confirmAction({...CONFIRMATION, cancelLabel: 'Keep editing'});

    expect(getAlertButton('Keep editing')?.style).toBe('cancel');
  });

  test.each([
    ['Confirm', true],
    ['Cancel', false],
  ])('maps the %s button to %s', async (text, expected) => {
    const result = iosDialogs.confirmAction(CONFIRMATION);

    getAlertButton(text)?.onPress?.();

    expect(await result).toBe(expected);
  });
});

describe('chooseOption', () => {
  test('shows an action sheet with Cancel after the options', () => {
    void iosDialogs.chooseOption(CHOICE);

    expect(showActionSheet).toHaveBeenLastCalledWith(
      {title: 'Goal', options: ['Running', 'Unassigned', 'Cancel'], cancelButtonIndex: 2},
      expect.any(Function),
    );
  });

  test('resolves with the pressed option', async () => {
    const result = iosDialogs.chooseOption(CHOICE);

    pressActionSheetButton('Unassigned');

    expect(await result).toEqual({label: 'Unassigned', value: null});
  });

  test('resolves with undefined for Cancel', async () => {
    const result = iosDialogs.chooseOption(CHOICE);

    pressActionSheetButton('Cancel');

    expect(await result).toBeUndefined();
  });
});
