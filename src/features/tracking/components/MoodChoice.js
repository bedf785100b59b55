import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '@/shared/components';

const MOODS = [1, 2, 3, 4, 5];

export function MoodChoice(props) {
  const { t } = useTranslation();
  const options = MOODS.map((mood) => ({ value: mood, label: t(`terms.mood.${mood}`), icon: `mood${mood}` }));
  return <ChoiceGroup label={t('tracking.mood')} shape="fives" options={options} {...props} />;
}
