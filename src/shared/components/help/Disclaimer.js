import { useTranslation } from 'react-i18next';
import { AppText } from '../layout/AppText';

export function Disclaimer(props) {
  const { t } = useTranslation();
  return (
    <AppText look="caption" centred {...props}>
      {t('help.disclaimer')}
    </AppText>
  );
}
