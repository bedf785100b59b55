import { useTranslation } from 'react-i18next';
import { CheckRow, LegalLinks } from '@/shared/components';

export const NOTHING_AGREED = { adult: false, storageConsent: false };

export const lacksAgreement = (failure) =>
  Object.keys(NOTHING_AGREED).some((name) => failure?.body?.fields?.[name]);

export function AgreementBoxes({ agreed, onChange, isRequired }) {
  const { t } = useTranslation();
  return (
    <>
      {Object.entries(agreed).map(([name, checked]) => (
        <CheckRow
          key={name}
          label={t(`account.agreement.${name}`)}
          checked={checked}
          error={isRequired && !checked && t('account.agreement.required')}
          onChange={(value) => onChange({ ...agreed, [name]: value })}
        />
      ))}
      <LegalLinks />
    </>
  );
}
