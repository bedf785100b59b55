import { AppText, ErrorText } from '@/shared/components';
import { useTask } from '@/shared/hooks';
import { MoodChoice } from './MoodChoice';

/** One tap on a mood records that the user held. */
export function HeldWithMood({ prompt, onMood }) {
  const save = useTask(onMood);
  return (
    <>
      <AppText look="strong">{prompt}</AppText>
      <MoodChoice acts hideLabel label={prompt} onChange={save.run} />
      <ErrorText text={save.error} />
    </>
  );
}
