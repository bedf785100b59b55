import { createElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProGate } from '@/features/subscription';

/** A screen behind the Pro gate. `getScreen` keeps its code unloaded until it is opened. */
export function withPro(getScreen, titleKey, header) {
  return function ProScreen(props) {
    const { t } = useTranslation();
    return (
      <ProGate title={t(titleKey)} {...header}>
        {createElement(getScreen(), props)}
      </ProGate>
    );
  };
}
