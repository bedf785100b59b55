import { useTranslation } from 'react-i18next';
import { openLegalPage } from '../../utils';
import { ButtonRow } from './ActionButton';

export function LegalLinks() {
  const { t } = useTranslation();
  const linkTo = (page) => ({
    kind: 'link',
    role: 'link',
    label: t(`common.${page}`),
    onPress: () => openLegalPage(page),
  });
  return <ButtonRow buttons={['terms', 'privacy'].map(linkTo)} />;
}
