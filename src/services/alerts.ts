import { Alert } from 'react-native';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Alerts {
  /** Asks before an action that discards data. Resolves to true when the user confirms. */
  confirmDestructiveAction(confirmation: Confirmation): Promise<boolean>;
}

export const nativeAlerts: Alerts = {
  confirmDestructiveAction: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ]);
    }),
};
