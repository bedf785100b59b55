import { useTranslation } from 'react-i18next';
import { Path, Svg } from 'react-native-svg';
import { ChoiceGroup } from '@/shared/components';
import { tone } from '@/shared/theme';

const HEAD_AND_EYES = 'M12 2a10 10 0 1 0 0 20a10 10 0 1 0 0-20M9 9v1M15 9v1';
const MOUTHS = [
  'M8 17q4-6 8 0',
  'M9 16q3-2 6 0',
  'M9 15.5h6',
  'M8.5 14.5q3.5 3.5 7 0',
  'M7.5 13.5q4.5 8.5 9 0z',
];

const draw = (mood, ink) => (
  <Svg aria-hidden width={30} height={30} viewBox="0 0 24 24">
    <Path
      d={HEAD_AND_EYES + MOUTHS[mood - 1]}
      fill="none"
      stroke={tone[ink]}
      strokeWidth={1.7}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export function MoodChoice(props) {
  const { t } = useTranslation();
  const options = MOUTHS.map((_, index) => ({ value: index + 1, label: t(`terms.mood.${index + 1}`), draw }));
  return <ChoiceGroup label={t('tracking.mood')} shape="fives" options={options} {...props} />;
}
