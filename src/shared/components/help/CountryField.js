import { useTranslation } from 'react-i18next';
import { COUNTRIES, listedCountry } from '#rules/helpLines.js';
import { SelectField } from '../controls/SelectField';

export function CountryField({ value, ...props }) {
  const { t } = useTranslation();
  const options = COUNTRIES.map((country) => ({ value: country, label: t(`terms.country.${country}`) }));
  return <SelectField label={t('help.country')} options={options} value={listedCountry(value)} {...props} />;
}
