import { printAsync } from 'expo-print';

export const printPage = (html) =>
  printAsync({ html }).catch((error) => {
    // iOS rejects when the user closes the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
