import { memo, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { clockTimeOf, dayOf, localMoment } from '#rules/days.js';
import { AppText } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { arrange, space } from '@/shared/theme';
import { joinFacts, showDay } from '@/shared/utils';
import { ReplyBubble, UserBubble } from './Bubbles';

const Row = memo(function Row({ message, previous }) {
  const { t } = useTranslation();
  const today = useToday();
  const moment = localMoment(message.at);
  const day = dayOf(moment);
  const startsOver = previous?.topic !== message.topic || dayOf(localMoment(previous.at)) !== day;
  return (
    <View style={styles.row}>
      {startsOver && (
        <AppText look="label" centred>
          {joinFacts(
            day === today ? t('terms.today') : showDay(day, 'long'),
            clockTimeOf(moment),
            t(`terms.topic.${message.topic}`),
          )}
        </AppText>
      )}
      {message.role === 'user' ? <UserBubble text={message.text} /> : <ReplyBubble message={message} />}
    </View>
  );
});

/** Only the messages in view are drawn. `children` follow the last one. */
export function Transcript({ messages, pending, children }) {
  const list = useRef(null);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);

  useEffect(() => {
    if (pending) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [pending]);

  return (
    <FlatList
      ref={list}
      inverted
      data={newestFirst}
      initialNumToRender={3}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, index }) => <Row message={item} previous={newestFirst[index + 1]} />}
      ListHeaderComponent={<View style={styles.row}>{children}</View>}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  // The list is upside down, so its end is the top of the screen.
  list: { ...arrange.column, flexGrow: 1, justifyContent: 'flex-end' },
  row: { gap: space.md, paddingTop: space.md },
});
