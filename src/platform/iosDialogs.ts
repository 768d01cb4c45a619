import {ActionSheetIOS, Alert} from 'react-native';
import type {Dialogs} from '../services/Dialogs';

export const iosDialogs: Dialogs = {
  confirmAction: ({title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive}) =>
    new Promise(resolve => {
      Alert.alert(title, message, [
        {text: cancelLabel, style: 'cancel', onPress: () => resolve(false)},
        {text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true)},
      ]);
    }),
  chooseOption: ({title, message, options}) =>
    new Promise(resolve => {
      const labels = [...options.map(option => option.label), 'Cancel'];
      ActionSheetIOS.showActionSheetWithOptions(
        {title, message, options: labels, cancelButtonIndex: options.length},
        index => resolve(options[index]),
      );
    }),
};
