import { useTranslation } from 'react-i18next';
import { LinkRow, Section } from '@/shared/components';

const ICONS = { urge: 'urge', evening: 'moon', lapse: 'sunrise' };

export function Starters({ topics, onStart }) {
  const { t } = useTranslation();
  return (
    <Section title={t('coach.startWith')}>
      {topics.map((topic) => {
        const text = t(`coach.starter.${topic}`);
        return (
          <LinkRow
            key={topic}
            icon={ICONS[topic]}
            label={t(`terms.topic.${topic}`)}
            title={text}
            onPress={() => onStart(topic, text)}
          />
        );
      })}
    </Section>
  );
}
